// Published drawings, likes, the feed and search.
const {
  checkDrawingTitle,
  checkTag,
  checkTags,
  checkVisibility,
} = require('../../../rules/drawing');
const { accept } = require('../../middleware/input');
const { readFeed } = require('../../services/drawings/feed');
const { setLike } = require('../../services/drawings/likes');
const { deleteDrawing, editDrawing, publish } = require('../../services/drawings/publishing');
const { previewBase, readDrawing, searchByTag } = require('../../services/drawings/reading');
const { checkLayers, checkPaper } = require('../artworkChecks');
const { ID, PAGING, checkFlag, checkId, nullable, optional, orNull } = require('../checks');
const { replier } = require('../reply');

const NEW_DRAWING = {
  ...ID,
  title: checkDrawingTitle,
  tags: checkTags,
  visibility: checkVisibility,
  imageKey: checkId,
  challengeId: orNull(checkId),
  draftId: orNull(checkId),
  layers: orNull(checkLayers),
  paper: checkPaper,
};
const DRAWING_EDIT = {
  title: optional(checkDrawingTitle),
  tags: optional(checkTags),
  visibility: optional(checkVisibility),
  challengeId: optional(nullable(checkId)),
};

function drawingRoutes(app, context) {
  const reply = replier(context);
  const byId = accept({ params: ID });
  app.get('/feed', accept({ query: PAGING }), reply(readFeed));
  app.get('/search', accept({ query: { tag: checkTag, ...PAGING } }), reply(searchByTag));
  app.post('/drawings', accept({ body: NEW_DRAWING }), reply(publish));
  app.get('/drawings/:id', byId, reply(readDrawing));
  app.patch('/drawings/:id', accept({ params: ID, body: DRAWING_EDIT }), reply(editDrawing));
  app.delete('/drawings/:id', byId, reply(deleteDrawing));
  app.get('/drawings/:id/base', byId, reply(previewBase));
  app.post(
    '/drawings/:id/like',
    accept({ params: ID, body: { liked: optional(checkFlag) } }),
    reply(setLike),
  );
}

module.exports = { drawingRoutes };
