// What a draft is called, and when it was last changed, in words.

export function draftTitle({ damaged, title, challenge }) {
  if (damaged) return 'Unreadable draft';
  return title || (typeof challenge?.title === 'string' && challenge.title) || 'Untitled';
}

export function changedWhen(updatedAt, now = new Date()) {
  const then = new Date(updatedAt);
  if (then.toDateString() === now.toDateString()) {
    return `Today, ${then.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' })}`;
  }
  const year = then.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return then.toLocaleDateString([], { day: 'numeric', month: 'short', year });
}
