// Other people: finding them, their profiles and drawings, and following.
const { DISPLAY_NAME_LENGTH } = require('../../../rules/account');
const { checkVisibility } = require('../../../rules/drawing');
const { textRule } = require('../../../rules/text');
const { accept } = require('../../middleware/input');
const { drawingsOfUser } = require('../../services/drawings/reading');
const { follow, unfollow } = require('../../services/people/follows');
const { findPeople, readProfile } = require('../../services/people/profiles');
const { ID, PAGING, optional } = require('../checks');
const { replier } = require('../reply');

const checkSoughtName = textRule('Name', { min: 1, max: DISPLAY_NAME_LENGTH.max });

function userRoutes(app, context) {
  const reply = replier(context);
  const byId = accept({ params: ID });
  app.get('/users', accept({ query: { name: checkSoughtName } }), reply(findPeople));
  app.get('/users/:id', byId, reply(readProfile));
  app.get(
    '/users/:id/drawings',
    accept({ params: ID, query: { ...PAGING, visibility: optional(checkVisibility) } }),
    reply(drawingsOfUser),
  );
  app.put('/users/:id/follow', byId, reply(follow));
  app.delete('/users/:id/follow', byId, reply(unfollow));
}

module.exports = { userRoutes };
