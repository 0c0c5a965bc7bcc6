// Turns the bearer token into `req.user`: `{ id, isModerator, deviceId }`.
const { unauthorized } = require('../errors');
const { userOfToken } = require('../services/accounts/sessions');

const requireUser = (context) => async (req, res, next) => {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  req.user = token && (await userOfToken(context, token));
  if (!req.user) throw unauthorized();
  next();
};

module.exports = { requireUser };
