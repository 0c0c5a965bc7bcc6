// Signing in and out.
const { checkEmail, checkPassword } = require('../../../rules/account');
const { accept } = require('../../middleware/input');
const { signOut } = require('../../services/accounts/sessions');
const { signInWithKey, signInWithPassword } = require('../../services/accounts/signIn');
const { must } = require('../checks');
const { replier } = require('../reply');

const checkDeviceKey = must('text', (value) => typeof value === 'string');

function signInRoutes(app, context) {
  app.post(
    '/auth/signin',
    (req, res, next) => next(req.body.deviceKey === undefined ? 'route' : undefined),
    accept({ body: { deviceKey: checkDeviceKey } }),
    async (req, res) => res.json(await signInWithKey(context, req.input.deviceKey)),
  );
  app.post(
    '/auth/signin',
    accept({ body: { email: checkEmail, password: checkPassword } }),
    async (req, res) => res.json(await signInWithPassword(context, req.input, req.ip)),
  );
}

function signOutRoutes(app, context) {
  app.post('/auth/signout', replier(context)(signOut));
}

module.exports = { signInRoutes, signOutRoutes };
