// Reporting, and the moderators' queue.
const { checkReportReason, checkReportTarget } = require('../../../rules/forum');
const { forbidden } = require('../../errors');
const { accept } = require('../../middleware/input');
const reports = require('../../services/reports');
const { CURSOR, ID, checkId } = require('../checks');
const { replier } = require('../reply');

const NEW_REPORT = {
  ...ID,
  targetType: checkReportTarget,
  targetId: checkId,
  reason: checkReportReason,
};

function requireModerator(req, res, next) {
  if (!req.user.isModerator) throw forbidden('Only moderators can review reports');
  next();
}

function reportRoutes(app, context) {
  const reply = replier(context);
  const byId = accept({ params: ID });
  app.post('/reports', accept({ body: NEW_REPORT }), reply(reports.fileReport));
  app.get('/reports', requireModerator, accept({ query: CURSOR }), reply(reports.listOpenReports));
  app.post('/reports/:id/hide', requireModerator, byId, reply(reports.hideTarget));
  app.post('/reports/:id/dismiss', requireModerator, byId, reply(reports.dismissReport));
}

module.exports = { reportRoutes };
