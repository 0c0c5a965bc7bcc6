// Challenges and their entries.
const rules = require('../../../rules/challenge');
const { accept } = require('../../middleware/input');
const challenges = require('../../services/challenges');
const { CURSOR, ID, PAGING, checkId, optional, orNull } = require('../checks');
const { replier } = require('../reply');

const NEW_CHALLENGE = {
  ...ID,
  type: rules.checkChallengeType,
  title: rules.checkChallengeTitle,
  prompt: rules.checkPrompt,
  // The service compares it with the clock, after it has looked for a repeat of this call.
  endsAt: (given) => rules.checkEndsAt(given),
  baseDrawingId: orNull(checkId),
  imageKey: orNull(checkId),
};

function challengeRoutes(app, context) {
  const reply = replier(context);
  const byId = accept({ params: ID });
  app.get(
    '/challenges',
    accept({ query: { ...CURSOR, type: optional(rules.checkChallengeType) } }),
    reply(challenges.listChallenges),
  );
  app.post('/challenges', accept({ body: NEW_CHALLENGE }), reply(challenges.createChallenge));
  app.get('/challenges/:id', byId, reply(challenges.readChallenge));
  app.get(
    '/challenges/:id/entries',
    accept({ params: ID, query: PAGING }),
    reply(challenges.listEntries),
  );
  app.post('/challenges/:id/enter', byId, reply(challenges.enterChallenge));
}

module.exports = { challengeRoutes };
