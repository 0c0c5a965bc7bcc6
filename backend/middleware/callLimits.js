// Caps the calls of one user, and the sign-ins from one address, in each process.
const { rateLimit } = require('express-rate-limit');
const { Refusal } = require('../errors');

const SIGN_INS_PER_MINUTE = 600;

const perMinute = (options) =>
  rateLimit({
    windowMs: 60_000,
    validate: false,
    handler: (req, res, next) =>
      next(new Refusal(429, 'rate_limited', 'Too many requests. Try again in a minute')),
    ...options,
  });

const limitCalls = ({ settings: { callsPerMinute } }) =>
  perMinute({
    limit: callsPerMinute,
    skip: () => callsPerMinute === 0,
    keyGenerator: (req) => req.user.id,
  });

const limitSignIns = () => perMinute({ limit: SIGN_INS_PER_MINUTE });

module.exports = { limitCalls, limitSignIns };
