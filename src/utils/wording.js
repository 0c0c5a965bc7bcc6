// Counts, times and titles in the words that lists and details show.

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

export const dayOf = (time) =>
  new Date(time).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

function spanOf(ms) {
  if (ms < HOUR_MS) return `${Math.max(1, Math.floor(ms / MINUTE_MS))} min`;
  if (ms < DAY_MS) return counted(Math.floor(ms / HOUR_MS), 'hour');
  return counted(Math.floor(ms / DAY_MS), 'day');
}

export function timeAgo(time, nowMs = Date.now()) {
  const pastMs = nowMs - Date.parse(time);
  if (pastMs < MINUTE_MS) return 'Just now';
  return pastMs < WEEK_MS ? `${spanOf(pastMs)} ago` : dayOf(time);
}

export function timeLeft({ state, endsAt }, nowMs = Date.now()) {
  if (state === 'closed') return 'Closed';
  const leftMs = Date.parse(endsAt) - nowMs;
  // Only the server's clock closes a challenge, and this device's may be wrong.
  if (leftMs <= 0) return `Until ${dayOf(endsAt)}`;
  return leftMs < 2 * WEEK_MS ? `${spanOf(leftMs)} left` : `Until ${dayOf(endsAt)}`;
}

/** A thread outlives its author's account, but its title does not. */
export const threadTitle = ({ title }) => title || 'Thread by a deleted account';
