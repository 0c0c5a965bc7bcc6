// The signed-in user's own profile and account.
const { checkBio, checkDisplayName, checkPassword } = require('../../../rules/account');
const { accept } = require('../../middleware/input');
const { deleteAccount } = require('../../services/accounts/deletion');
const { changePassword } = require('../../services/accounts/signIn');
const { editProfile, ownProfile } = require('../../services/people/profiles');
const { checkId, nullable, optional } = require('../checks');
const { replier } = require('../reply');

const PROFILE_EDIT = {
  displayName: optional(checkDisplayName),
  bio: optional(checkBio),
  avatarKey: optional(nullable(checkId)),
};
const PASSWORD = { password: checkPassword };

function meRoutes(app, context) {
  const reply = replier(context);
  app.get('/me', reply(ownProfile));
  app.patch('/me', accept({ body: PROFILE_EDIT }), reply(editProfile));
  app.delete('/me', accept({ body: PASSWORD }), reply(deleteAccount));
  app.post(
    '/me/password',
    accept({ body: { ...PASSWORD, newPassword: checkPassword } }),
    reply(changePassword),
  );
}

module.exports = { meRoutes };
