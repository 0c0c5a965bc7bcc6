// The forum.
const { checkPostBody, checkThreadTitle } = require('../../../rules/forum');
const { accept } = require('../../middleware/input');
const forum = require('../../services/forum');
const { CURSOR, ID, checkId } = require('../checks');
const { replier } = require('../reply');

const NEW_POST = { ...ID, body: checkPostBody };

function threadRoutes(app, context) {
  const reply = replier(context);
  const params = { threadId: checkId };
  app.get('/threads', accept({ query: CURSOR }), reply(forum.listThreads));
  app.post(
    '/threads',
    accept({ body: { title: checkThreadTitle, ...NEW_POST } }),
    reply(forum.startThread),
  );
  app.get('/threads/:threadId', accept({ params }), reply(forum.readThread));
  app.get('/threads/:threadId/posts', accept({ params, query: CURSOR }), reply(forum.listPosts));
  app.post('/threads/:threadId/posts', accept({ params, body: NEW_POST }), reply(forum.addReply));
}

module.exports = { threadRoutes };
