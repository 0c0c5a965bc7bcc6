// Friends and friend requests. `:id` is the other person.
const { accept } = require('../../middleware/input');
const friends = require('../../services/people/friends');
const { CURSOR, ID } = require('../checks');
const { replier } = require('../reply');

function friendRoutes(app, context) {
  const reply = replier(context);
  const byId = accept({ params: ID });
  const paged = accept({ query: CURSOR });
  app.get('/friends', paged, reply(friends.listFriends));
  app.get('/friend-requests', paged, reply(friends.listRequests));
  app.post('/friends/:id', byId, reply(friends.askToBeFriends));
  app.post('/friends/:id/accept', byId, reply(friends.acceptRequest));
  app.post('/friends/:id/decline', byId, reply(friends.declineRequest));
  app.delete('/friends/:id', byId, reply(friends.unfriend));
}

module.exports = { friendRoutes };
