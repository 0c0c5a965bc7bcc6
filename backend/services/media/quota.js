// How much of the media folder an account may fill. Superseded files do not count.
const { Refusal } = require('../../errors');

async function storageOf({ db, settings }, userId) {
  const counted = db('media').where({ ownerId: userId, superseded: false });
  const { used } = await counted.sum({ used: 'size' }).first();
  return { usedBytes: Number(used), quotaBytes: settings.quotaBytes };
}

async function requireRoom(context, userId, moreBytes) {
  const { usedBytes, quotaBytes } = await storageOf(context, userId);
  if (usedBytes + moreBytes > quotaBytes) {
    const message = 'Your online storage is full. Delete drafts or drawings to make room';
    throw new Refusal(413, 'quota_exceeded', message);
  }
}

module.exports = { requireRoom, storageOf };
