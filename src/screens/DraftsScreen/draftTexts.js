// What a draft is called, and when it was last changed, in words.

export function draftTitle({ damaged, title, challenge }) {
  if (damaged) return 'Unreadable draft';
  return title || (typeof challenge?.title === 'string' && challenge.title) || 'Untitled';
}

export function changedWhen(updatedAt, now = new Date()) {
  const then = new Date(updatedAt);
  if (then.toDateString() === now.toDateString()) {
    return then.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  }
  const year = then.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return then.toLocaleDateString([], { day: 'numeric', month: 'short', year });
}

export function draftDetail(draft, { conflict, problem, isOwner, owner }) {
  if (draft.damaged) return 'Tap to see why';
  if (conflict) return 'Tap to choose';
  if (problem) return 'Not synced';
  return isOwner ? changedWhen(draft.updatedAt) : `From ${owner.displayName}`;
}

/** The words of the question that is asked before a draft goes. */
export function deletionQuestion(draft, { isOwner, isShared }) {
  const name = `“${draftTitle(draft)}”`;
  if (!isOwner) {
    return {
      title: 'Leave this draft?',
      message: `${name} stays with its owner, and you lose access to it.`,
      confirmLabel: 'Leave',
    };
  }
  return {
    title: 'Delete this draft?',
    message: `${name} will be gone for good${isShared ? ', for your collaborators too' : ''}.`,
    confirmLabel: 'Delete',
  };
}
