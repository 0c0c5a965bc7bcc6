// Custom brushes and the palette, changed item by item so that devices never overwrite each other.
const { completeBrush } = require('../../rules/brush');
const { MAX_PALETTE_COLOURS } = require('../../rules/colour');
const { MAX_CUSTOM_BRUSHES } = require('../../rules/sharing');
const { countRows, insertAll, transact } = require('../database');
const { conflict } = require('../errors');
const { lockUsers } = require('./records');

const brushOf = ({ id, ownerId, settings }) =>
  completeBrush({ id, ownerId, ...JSON.parse(settings) });

async function listBrushes({ db }, user) {
  const rows = await db('brushes').where({ ownerId: user.id }).orderBy('seq');
  return { items: rows.map(brushOf), nextCursor: null };
}

const saveBrush = (context, user, { id, ...brush }) =>
  transact(context, async (step) => {
    const own = () => step.db('brushes').where({ ownerId: user.id });
    const row = { id, ownerId: user.id, settings: JSON.stringify(brush) };
    await lockUsers(step, user.id);
    if (!(await own().where({ id }).update({ settings: row.settings }))) {
      if ((await countRows(own())) >= MAX_CUSTOM_BRUSHES) {
        throw conflict('limit_reached', `You can keep at most ${MAX_CUSTOM_BRUSHES} brushes`);
      }
      await step.db('brushes').insert(row);
    }
    return brushOf(row);
  });

async function deleteBrush({ db }, user, { id }) {
  await db('brushes').where({ ownerId: user.id, id }).delete();
}

async function readPalette({ db }, { id: ownerId }) {
  const colours = await db('palette_colours').where({ ownerId }).orderBy('seq').pluck('colour');
  return { ownerId, colours };
}

const changePalette = (context, user, { add, remove }) =>
  transact(context, async (step) => {
    await lockUsers(step, user.id);
    await step.db('palette_colours').where({ ownerId: user.id }).whereIn('colour', remove).delete();
    const { ownerId, colours } = await readPalette(step, user);
    const fitting = [...new Set(add)].filter((colour) => !colours.includes(colour));
    const overflow = fitting.splice(MAX_PALETTE_COLOURS - colours.length);
    const rows = fitting.map((colour) => ({ ownerId, colour }));
    await insertAll(step.db, 'palette_colours', rows);
    return { ownerId, colours: [...colours, ...fitting], overflow };
  });

module.exports = { changePalette, deleteBrush, listBrushes, readPalette, saveBrush };
