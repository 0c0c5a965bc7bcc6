// `npm run admin`: the jobs that no route does. It reads the same settings as the server.
const path = require('node:path');
const { checkEmail } = require('../rules/account');
const { openContext } = require('./context');
const { newSecret } = require('./services/accounts/secrets');
const { setPassword } = require('./services/accounts/signIn');
const { backUp, restore } = require('./services/backup');

const USAGE = `Usage: npm run admin -- COMMAND, or social-drawing admin COMMAND
  make-moderator EMAIL     let an account review reports
  unmake-moderator EMAIL   take that away
  reset-password EMAIL     print a new password, and sign out every device
  backup FOLDER            copy all records and media into a new folder
  restore FOLDER           fill an empty server from a backup`;

async function accountOf({ db }, typed) {
  const { value: email, error } = checkEmail(typed);
  if (error) throw new Error(error);
  const account = await db('users').where({ email }).first('id', 'displayName');
  if (!account) throw new Error(`No account has the email ${email}`);
  return account;
}

const setModerator = (isModerator) => async (context, email) => {
  const { id, displayName } = await accountOf(context, email);
  await context.db('users').where({ id }).update({ isModerator });
  return `${displayName} is ${isModerator ? 'now' : 'no longer'} a moderator`;
};

// npm moves into the package, and keeps the folder that the user was in as INIT_CWD.
const copyWith = (copy, verb) => async (context, folder) => {
  const counts = await copy(context, path.resolve(process.env.INIT_CWD ?? '', folder));
  return `${verb} accounts: ${counts.users}, drawings: ${counts.drawings}, files: ${counts.media}`;
};

const COMMANDS = {
  'make-moderator': setModerator(true),
  'unmake-moderator': setModerator(false),
  async 'reset-password'(context, email) {
    const account = await accountOf(context, email);
    const password = newSecret().slice(0, 16);
    await setPassword(context, account, password);
    return `The new password of ${account.displayName} is ${password}`;
  },
  backup: copyWith(backUp, 'Backed up'),
  restore: copyWith(restore, 'Restored'),
};

async function main([command, ...values]) {
  if (command === '--help') return USAGE;
  if (!Object.hasOwn(COMMANDS, command) || values.length !== 1) throw new Error(USAGE);
  const context = await openContext({ logger: false });
  return COMMANDS[command](context, values[0]).finally(() => context.db.destroy());
}

main(process.argv.slice(2)).then(console.log, (error) => {
  console.error(error.message);
  process.exitCode = 1;
});
