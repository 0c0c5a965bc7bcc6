// Draft sync, the edit lock and collaborators.
const { MAX_CANVAS_SIDE, MIN_CANVAS_SIDE } = require('../../../rules/canvas');
const { checkDraftTitle } = require('../../../rules/sharing');
const { accept } = require('../../middleware/input');
const { listDrafts, readDraft } = require('../../services/drafts/reading');
const { deleteDraft, saveDraft } = require('../../services/drafts/saving');
const { invite, releaseLock, removeMember, takeLock } = require('../../services/drafts/sharing');
const { checkLayers, checkPaper } = require('../artworkChecks');
const { CURSOR, ID, checkId, inDigits, optional, orNull, wholeNumber } = require('../checks');
const { replier } = require('../reply');

const checkRevision = wholeNumber(0, 2 ** 31 - 2);
const checkSide = wholeNumber(MIN_CANVAS_SIDE, MAX_CANVAS_SIDE);

const SAVE = {
  baseRevision: checkRevision,
  saveId: checkId,
  width: checkSide,
  height: checkSide,
  layers: checkLayers,
  paper: checkPaper,
  thumbKey: orNull(checkId),
  title: orNull(checkDraftTitle),
  challengeId: orNull(checkId),
};

function draftRoutes(app, context) {
  const reply = replier(context);
  const byId = accept({ params: ID });
  const byMember = accept({ params: { ...ID, userId: checkId } });
  app.get('/drafts', accept({ query: CURSOR }), reply(listDrafts));
  app.get('/drafts/:id', byId, reply(readDraft));
  app.put('/drafts/:id', accept({ params: ID, body: SAVE }), reply(saveDraft));
  app.delete(
    '/drafts/:id',
    accept({ params: ID, query: { baseRevision: optional(inDigits(checkRevision)) } }),
    reply(deleteDraft),
  );
  app.post('/drafts/:id/lock', byId, reply(takeLock));
  app.delete('/drafts/:id/lock', byId, reply(releaseLock));
  app.put('/drafts/:id/collaborators/:userId', byMember, reply(invite));
  app.delete('/drafts/:id/collaborators/:userId', byMember, reply(removeMember));
}

module.exports = { draftRoutes };
