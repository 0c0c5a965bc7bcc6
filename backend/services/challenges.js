// Challenges. Whether one is open is always worked out from the server's clock, never stored.
const { checkChallengeMaterial, checkEndsAt } = require('../../rules/challenge');
const { transact } = require('../database');
const { listOf, onePage } = require('../database/paging');
const { conflict, invalid } = require('../errors');
const { listDrawings, ownDrawing, readBase } = require('./drawings/reading');
const { makeThumbnail } = require('./media/pictures');
const { setUses } = require('./media/uses');
const { ARTIST_COLUMNS, artistOf, found, isRepeat, isoTime } = require('./records');
const { AUDIENCE, OPEN_SQL } = require('./visibility');

const CHALLENGE_COLUMNS = `challenges.*, ${ARTIST_COLUMNS.join(', ')}, ${OPEN_SQL} AS isOpen,
  base.id AS baseId, base.imageKey AS baseImageKey, base.thumbKey AS baseThumbKey,
  (SELECT COUNT(*) FROM drawings
    WHERE challengeId = challenges.id AND audience = ${AUDIENCE.everyone}) AS entryCount`;

const challenges = ({ db, now }) =>
  db('challenges')
    .join('users', 'users.id', 'creatorId')
    .leftJoin('drawings as base', (on) =>
      on.on('base.id', 'challenges.baseDrawingId').andOnVal('base.audience', AUDIENCE.everyone),
    )
    .select(db.raw(CHALLENGE_COLUMNS, { now: now() }));

const challengeOf = (row) => ({
  id: row.id,
  creatorId: row.creatorId,
  creator: artistOf(row),
  type: row.type,
  title: row.title,
  prompt: row.prompt,
  baseDrawingId: row.baseId,
  imageKey: row.imageKey ?? row.baseImageKey,
  thumbKey: row.thumbKey ?? row.baseThumbKey,
  endsAt: isoTime(row.endsAt),
  state: row.isOpen ? 'open' : 'closed',
  entryCount: row.entryCount,
  createdAt: isoTime(row.createdAt),
});

const readChallenge = async (context, user, { id }) =>
  challengeOf(await found('challenge', challenges(context).where('challenges.id', id)));

async function listChallenges(context, user, { type, ...paging }) {
  const open = challenges(context).whereRaw(OPEN_SQL, { now: context.now() });
  if (type) open.where({ type });
  return listOf(await onePage(open, 'challenges.seq', 'desc', paging), challengeOf);
}

/** A challenge that went with its creator's account is closed too, to a draft that still links to it. */
async function requireOpen({ db, now }, id) {
  if (!(await db('challenges').where({ id }).whereRaw(OPEN_SQL, { now: now() }).first('id'))) {
    throw conflict('challenge_closed', 'Challenge closed');
  }
}

const closeChallengesOn = ({ db }, baseDrawingId) =>
  db('challenges').where({ baseDrawingId }).update({ baseWithdrawn: true });

async function insertChallenge(context, user, challenge) {
  const { id, baseDrawingId, imageKey, thumbKey } = challenge;
  const base = baseDrawingId && (await ownDrawing(context, user, baseDrawingId));
  if (base && base.audience !== AUDIENCE.everyone) {
    throw invalid('baseDrawingId', 'The base of a finish challenge must be a public drawing');
  }
  await context.db('challenges').insert({
    ...challenge,
    creatorId: user.id,
    prompt: challenge.prompt || null,
    endsAt: Date.parse(challenge.endsAt),
    createdAt: context.now(),
  });
  await setUses(context, user, { kind: 'challenge', recordId: id }, [imageKey, thumbKey]);
}

async function createChallenge(context, user, challenge) {
  const { id, imageKey, endsAt } = challenge;
  const isMade = (step) => isRepeat(step, 'challenges', id, { creatorId: user.id });
  if (!(await isMade(context))) {
    const material = checkChallengeMaterial(challenge);
    if (material.error) throw invalid(material.field, material.error);
    const end = checkEndsAt(endsAt, context.now());
    if (end.error) throw invalid('endsAt', end.error);
    const thumbKey = imageKey && (await makeThumbnail(context, user, imageKey)).thumbKey;
    await transact(context, async (step) => {
      if (!(await isMade(step))) await insertChallenge(step, user, { ...challenge, thumbKey });
    });
  }
  return readChallenge(context, user, { id });
}

async function enterChallenge(context, user, { id }) {
  const challenge = await readChallenge(context, user, { id });
  await requireOpen(context, id);
  const base = challenge.baseDrawingId && (await readBase(context, challenge.baseDrawingId));
  return { challenge, base };
}

async function listEntries(context, user, { id, ...paging }) {
  await found('challenge', context.db('challenges').select('id').where({ id }));
  return listDrawings(context, user, { challengeId: id }, paging);
}

module.exports = {
  closeChallengesOn,
  createChallenge,
  enterChallenge,
  listChallenges,
  listEntries,
  readChallenge,
  requireOpen,
};
