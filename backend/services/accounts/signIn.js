// Signs in, makes the account the first time, and changes its password.
const { randomInt, randomUUID } = require('node:crypto');
const { foldText } = require('../../../rules/text');
const { transact } = require('../../database');
const { Refusal, unauthorized } = require('../../errors');
const { userOf } = require('../people/profiles');
const { found } = require('../records');
const { tryPassword } = require('./failedTries');
const { digestOf, hashPassword } = require('./secrets');
const { addDevice, issueToken } = require('./sessions');

const NAME_COLOURS = 'Amber Azure Cobalt Coral Indigo Jade Ochre Olive Sepia Sienna Teal Umber';
const NAME_BIRDS = 'Crane Finch Heron Ibis Kestrel Lark Magpie Owl Puffin Robin Swift Wren';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'That password does not match this email');

// Nothing of the email is in it, because names are public.
function generatedName() {
  const [colour, bird] = [NAME_COLOURS, NAME_BIRDS]
    .map((list) => list.split(' '))
    .map((words) => words[randomInt(words.length)]);
  return `${colour} ${bird} ${randomInt(1000, 100_000)}`;
}

/** Gives the new row of `users`, or null if the email has just been taken. */
async function createAccount(context, { email, password, id = randomUUID(), name }) {
  const passwordHash = await hashPassword(context, password);
  return transact(context, async ({ db, now }) => {
    if (await db('users').where({ email }).first('id')) return null;
    const displayName = name ?? generatedName();
    const names = { displayName, foldedName: foldText(displayName) };
    await db('users').insert({ id, email, passwordHash, ...names, bio: '', createdAt: now() });
    return db('users').where({ id }).first();
  });
}

const signedIn = (account, secrets, isNew) => ({
  ...secrets,
  user: { ...userOf(account), email: account.email },
  isNew,
});

async function signInWithPassword(context, { email, password }, address) {
  const known = await context.db('users').where({ email }).first();
  const account = known ?? (await createAccount(context, { email, password }));
  if (!account) return signInWithPassword(context, { email, password }, address);
  if (known && !(await tryPassword(context, known, password, address))) throw wrongCredentials();

  return transact(context, async (step) => {
    // The password may have been changed while this one was being checked.
    const { id, passwordHash } = account;
    const isCurrent = await step.db('users').where({ id, passwordHash }).forUpdate().first('id');
    if (!isCurrent) throw wrongCredentials();
    const deviceKey = await addDevice(step, id);
    return signedIn(account, { token: await issueToken(step, deviceKey), deviceKey }, !known);
  });
}

const signInWithKey = (context, deviceKey) =>
  transact(context, async (step) => {
    const device = await step
      .db('devices')
      .where({ id: digestOf(deviceKey) })
      .forUpdate()
      .first();
    if (!device) throw unauthorized();
    const account = await step.db('users').where({ id: device.userId }).first();
    return signedIn(account, { token: await issueToken(step, deviceKey), deviceKey }, false);
  });

/** Refuses with 403, because a 401 would tell the app that its token had run out. */
async function confirmPassword(context, user, password) {
  const account = await found('person', context.db('users').where({ id: user.id }));
  if (!(await tryPassword(context, account, password, user.address))) {
    throw new Refusal(403, 'wrong_password', 'That is not your current password');
  }
}

/** Also signs out every device but `user.deviceId`. */
async function setPassword(context, { id, deviceId = '' }, password) {
  const passwordHash = await hashPassword(context, password);
  await transact(context, async ({ db }) => {
    await db('users').where({ id }).update({ passwordHash });
    await db('devices').where({ userId: id }).whereNot({ id: deviceId }).delete();
  });
}

async function changePassword(context, user, { password, newPassword }) {
  await confirmPassword(context, user, password);
  await setPassword(context, user, newPassword);
}

module.exports = {
  changePassword,
  confirmPassword,
  createAccount,
  setPassword,
  signInWithKey,
  signInWithPassword,
  signedIn,
};
