// Limits password guesses. They are counted in the database, so the limits hold across processes.
const { ipKeyGenerator } = require('express-rate-limit');
const { Refusal } = require('../../errors');
const { digestOf, matchesHash } = require('./secrets');

const WINDOW_MS = 15 * 60_000;

// The tight limit is on the pair, so that one stranger's guesses do not lock the owner out.
function limitsFor(account, address = '') {
  const network = ipKeyGenerator(address);
  // A new password starts the account's count afresh.
  const password = account.passwordHash;
  return [
    { subject: digestOf(`${password} from ${network}`), limit: 10 },
    { subject: digestOf(password), limit: 100 },
    { subject: digestOf(network), limit: 200 },
  ];
}

async function refuseIfSpent({ db, now }, limits) {
  for (const { subject, limit } of limits) {
    const recent = db('failed_tries').where({ subject }).where('expiresAt', '>', now());
    const lastAllowed = await recent
      .orderBy('seq', 'desc')
      .offset(limit - 1)
      .first();
    if (lastAllowed) {
      const retryAfterSeconds = Math.ceil((lastAllowed.expiresAt - now()) / 1000);
      const message = `Too many wrong passwords. Try again in ${Math.ceil(retryAfterSeconds / 60)} min`;
      throw new Refusal(429, 'rate_limited', message, { retryAfterSeconds });
    }
  }
}

/** Whether the password is the account's. Refuses with 429 once too many tries have failed. */
async function tryPassword(context, account, password, address) {
  const limits = limitsFor(account, address);
  await refuseIfSpent(context, limits);
  const isRight = await matchesHash(password, account.passwordHash);
  // Guesses that were sent together all passed the first look.
  await refuseIfSpent(context, limits);
  if (!isRight) {
    const expiresAt = context.now() + WINDOW_MS;
    await context.db('failed_tries').insert(limits.map(({ subject }) => ({ subject, expiresAt })));
  }
  return isRight;
}

module.exports = { tryPassword };
