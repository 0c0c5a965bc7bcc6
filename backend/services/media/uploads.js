// Stores bytes under a key, once.
const { MAX_MEDIA_BYTES } = require('../../../rules/sharing');
const { transact } = require('../../database');
const { Refusal, conflict, invalid } = require('../../errors');
const { lockUsers } = require('../records');
const { requireRoom } = require('./quota');

// How long an upload waits for a record to take it on.
const UNUSED_GRACE_MS = 24 * 60 * 60_000;

function requireWithinLimit(size) {
  if (size > MAX_MEDIA_BYTES) {
    throw new Refusal(413, 'too_large', `A file can be at most ${MAX_MEDIA_BYTES / 2 ** 20} MB`);
  }
}

async function* limited(chunks) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    requireWithinLimit(size);
    yield chunk;
  }
  if (size === 0) throw invalid('body', 'The file is empty');
}

/** Gives true if the key took the new file, and false if it held the same bytes already. */
async function claimKey(context, user, key, stored) {
  const { db, now } = context;
  await lockUsers(context, user.id);
  const held = await db('media').where({ id: key }).forUpdate().first();
  if (held && held.sha256 !== stored.sha256) {
    throw conflict('key_taken', 'That key already holds other bytes');
  }
  const waiting = { ownerId: user.id, superseded: false, sweepAt: now() + UNUSED_GRACE_MS };
  if (!held) {
    await requireRoom(context, user.id, stored.size);
    await db('media').insert({ id: key, ...stored, ...waiting });
  } else if (held.sweepAt !== null) {
    const isCounted = held.ownerId === user.id && !held.superseded;
    if (!isCounted) await requireRoom(context, user.id, stored.size);
    await db('media').where({ id: key }).update(waiting);
  }
  // Whoever sends the same bytes has them anyway, and may need the key for a copy of their own.
  await db('media_uploaders').insert({ mediaId: key, userId: user.id }).onConflict().ignore();
  return !held;
}

async function upload(context, user, key, { chunks, declaredSize, pictureType }) {
  requireWithinLimit(declaredSize);
  const isNew = !(await context.db('media').where({ id: key }).first('id'));
  if (isNew) await requireRoom(context, user.id, declaredSize);

  const stored = await context.files.write(limited(chunks));
  const kept = await transact(context, (step) =>
    claimKey(step, user, key, { ...stored, pictureType }),
  ).catch(async (error) => {
    // After any other failure the row may have been committed, and then it needs its file.
    if (error instanceof Refusal) await context.files.remove(stored.file);
    throw error;
  });
  if (!kept) await context.files.remove(stored.file);
  return { key, size: stored.size };
}

module.exports = { upload };
