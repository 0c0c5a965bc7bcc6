// Counts and times as the lists word them.
import fc from 'fast-check';
import { counted, dayOf, timeAgo, timeLeft } from './wording';

const NOW_MS = Date.parse('2030-06-15T12:00:00Z');
const HOUR_MS = 3_600_000;
const at = (offsetMs) => new Date(NOW_MS + offsetMs).toISOString();

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => counted(count, 'entry', 'entries'))).toEqual([
    '0 entries',
    '1 entry',
    '2 entries',
  ]);
});

test.each([
  [-59_000, 'Just now'],
  [-60_000, '1 min ago'],
  [-HOUR_MS, '1 hour ago'],
  [-49 * HOUR_MS, '2 days ago'],
  [-7 * 24 * HOUR_MS, dayOf(at(-7 * 24 * HOUR_MS))],
])('%d ms from now is "%s"', (offsetMs, words) => {
  expect(timeAgo(at(offsetMs), NOW_MS)).toBe(words);
});

test('a device clock that is wrong shows no negative time and closes no challenge', () => {
  const offsets = fc.integer({ min: -1000 * HOUR_MS, max: 1000 * HOUR_MS });
  const property = fc.property(offsets, (offsetMs) => {
    expect(timeAgo(at(offsetMs), NOW_MS)).not.toMatch(/^[-0]/);
    expect(timeLeft({ state: 'open', endsAt: at(offsetMs) }, NOW_MS)).toMatch(/^([1-9]|Until)/);
    expect(timeLeft({ state: 'closed', endsAt: at(offsetMs) }, NOW_MS)).toBe('Closed');
  });
  fc.assert(property, { seed: 1 });
});
