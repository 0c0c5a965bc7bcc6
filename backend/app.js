// Puts the middleware and routes in order. Everything after `requireUser` needs a token.
const zlib = require('node:zlib');
const compression = require('compression');
const cors = require('cors');
const express = require('express');
const { limitCalls, limitSignIns } = require('./middleware/callLimits');
const { answerFailure, answerUnknownRoute } = require('./middleware/failures');
const { readJson } = require('./middleware/input');
const { logRequests } = require('./middleware/requestLog');
const { requireUser } = require('./middleware/requireUser');
const { securityHeaders } = require('./middleware/securityHeaders');
const { serveWebApp } = require('./middleware/webApp');
const { signInRoutes, signOutRoutes } = require('./routes/auth');
const { challengeRoutes } = require('./routes/challenges');
const { draftRoutes } = require('./routes/drafts');
const { drawingRoutes } = require('./routes/drawings');
const { friendRoutes } = require('./routes/friends');
const { libraryRoutes } = require('./routes/library');
const { meRoutes } = require('./routes/me');
const { mediaRoutes } = require('./routes/media');
const { reportRoutes } = require('./routes/reports');
const { threadRoutes } = require('./routes/threads');
const { userRoutes } = require('./routes/users');

const JSON_ROUTES = [
  drawingRoutes,
  draftRoutes,
  signOutRoutes,
  meRoutes,
  libraryRoutes,
  userRoutes,
  friendRoutes,
  challengeRoutes,
  threadRoutes,
  reportRoutes,
];

// Answers are short and mostly random ids, so more effort or memory would save few bytes.
const LIGHT_COMPRESSION = {
  level: 1,
  memLevel: 5,
  windowBits: 12,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function createApp(context) {
  const { webDir, trustedProxies, intercept } = context.settings;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', trustedProxies);

  app.use(logRequests(context), securityHeaders());
  // No cookie is ever set, so a page on another origin has no access beyond the token that it holds.
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 7200 }), compression(LIGHT_COMPRESSION));
  if (webDir) app.use(serveWebApp(webDir));
  app.use((req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  if (intercept) app.use(intercept(context));

  app.get('/health', async (req, res) => {
    await context.db.raw('SELECT 1');
    res.json({ status: 'ok' });
  });
  app.use('/auth/signin', limitSignIns(), readJson);
  signInRoutes(app, context);

  app.use(requireUser(context), limitCalls(context));
  mediaRoutes(app, context);
  app.use(readJson);
  for (const addRoutes of JSON_ROUTES) addRoutes(app, context);

  app.use(answerUnknownRoute, answerFailure(context));
  return app;
}

module.exports = { createApp };
