// Publishes, edits, hides and deletes drawings.
const { layersToFreeze } = require('../../../rules/drawing');
const { insertAll, transact } = require('../../database');
const { closeChallengesOn, requireOpen } = require('../challenges');
const { findDraft, requireOwner } = require('../drafts/reading');
const { requireReadable } = require('../media/access');
const { makeThumbnail } = require('../media/pictures');
const { discardUses, setUses } = require('../media/uses');
const { isRepeat } = require('../records');
const { AUDIENCE, audienceOf } = require('../visibility');
const { ownDrawing, readDrawing } = require('./reading');

const picturesOf = (id) => ({ kind: 'drawing', recordId: id });
const frozenOf = (id) => ({ kind: 'frozen', recordId: id });

async function indexTags({ db }, { seq, tags, audience }) {
  if (audience !== AUDIENCE.everyone) return;
  const rows = JSON.parse(tags).map((tag) => ({ tag, drawingSeq: seq }));
  await insertAll(db, 'search_tags', rows);
}

/** Refuses a publish that cannot go ahead. Gives false if it has been made before. */
async function isPublishable(context, user, { id, draftId, challengeId }) {
  if (await isRepeat(context, 'drawings', id, { ownerId: user.id })) return false;
  // A draft that has not synced yet is unknown here, and can only be the user's own.
  const draft = draftId && (await findDraft(context, user, draftId));
  if (draft) requireOwner(draft, user, 'publish it');
  if (challengeId) await requireOpen(context, challengeId);
  return true;
}

async function publish(context, user, { layers, paper, ...fields }) {
  const { id, imageKey } = fields;
  const frozen = layersToFreeze(layers ?? []).map((layer, order) => ({ ...layer, order }));
  const frozenKeys = frozen.map(({ bitmapKey }) => bitmapKey);

  if (await isPublishable(context, user, fields)) {
    await requireReadable(context, user, [imageKey, ...frozenKeys]);
    const picture = await makeThumbnail(context, user, imageKey);
    await transact(context, async (step) => {
      if (!(await isPublishable(step, user, fields))) return;
      const drawing = {
        ...fields,
        ...picture,
        ownerId: user.id,
        tags: JSON.stringify(fields.tags),
        audience: audienceOf(fields),
        createdAt: step.now(),
      };
      const [seq] = await step.db('drawings').insert(drawing);
      await step
        .db('frozen_layers')
        .insert({ drawingId: id, paper, layers: JSON.stringify(frozen) });
      await indexTags(step, { ...drawing, seq });
      await setUses(step, user, picturesOf(id), [imageKey, picture.thumbKey]);
      await setUses(step, user, frozenOf(id), frozenKeys);
    });
  }
  return readDrawing(context, user, { id });
}

/** Changes a locked row of `drawings`, and keeps search and finish challenges in step with it. */
async function changeDrawing(context, drawing, changes) {
  const audience = audienceOf({ ...drawing, ...changes });
  await context
    .db('drawings')
    .where({ id: drawing.id })
    .update({ ...changes, audience });
  await context.db('search_tags').where({ drawingSeq: drawing.seq }).delete();
  await indexTags(context, { ...drawing, ...changes, audience });
  if (audience !== AUDIENCE.everyone) await closeChallengesOn(context, drawing.id);
}

const editDrawing = (context, user, { id, tags, ...changes }) =>
  transact(context, async (step) => {
    const drawing = await ownDrawing(step, user, id);
    const isNewEntry = changes.challengeId && changes.challengeId !== drawing.challengeId;
    if (isNewEntry) await requireOpen(step, changes.challengeId);
    await changeDrawing(step, drawing, { ...changes, ...(tags && { tags: JSON.stringify(tags) }) });
    return readDrawing(step, user, { id });
  });

async function removeDrawing(context, id) {
  await context.db('drawings').where({ id }).delete();
  await closeChallengesOn(context, id);
  await context.db('challenges').where({ baseDrawingId: id }).update({ baseDrawingId: null });
  await discardUses(context, picturesOf(id));
  await discardUses(context, frozenOf(id));
}

const deleteDrawing = (context, user, { id }) =>
  transact(context, async (step) => {
    await ownDrawing(step, user, id);
    await removeDrawing(step, id);
  });

module.exports = { changeDrawing, deleteDrawing, editDrawing, publish, removeDrawing };
