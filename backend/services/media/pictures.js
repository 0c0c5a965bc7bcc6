// Proves that a key holds a whole picture, and makes its smaller copies.
const { randomUUID } = require('node:crypto');
const { buffer } = require('node:stream/consumers');
const sharp = require('sharp');
const { MAX_PICTURE_SIDE } = require('../../../rules/sharing');
const { Refusal } = require('../../errors');
const { requireReadable } = require('./access');
const { upload } = require('./uploads');

const THUMBNAIL = { width: 720, height: 720, fit: 'inside', withoutEnlargement: true };
const AVATAR = { width: 256, height: 256, fit: 'cover' };

// Matched against the first bytes in hex, so that no other kind of file reaches a decoder.
const SIGNATURES = {
  'image/png': /^89504e470d0a1a0a/,
  'image/jpeg': /^ffd8ff/,
  'image/webp': /^52494646.{8}57454250/,
};

const badPicture = (message) => new Refusal(400, 'bad_picture', message);

function refuseAsDamaged() {
  throw badPicture('The picture is damaged or incomplete');
}

/** Decodes every row of the picture. Gives its upright size, and its thumbnail as WebP. */
async function decode({ db, files }, media) {
  const start = (await buffer(await files.read(media.file, { end: 11 }))).toString('hex');
  const pictureType = Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(start));
  if (!pictureType) throw badPicture('A picture must be a PNG, JPEG or WebP file');

  const picture = sharp(files.pathOf(media.file), { autoOrient: true, limitInputPixels: false });
  const { width, height } = (await picture.metadata().catch(refuseAsDamaged)).autoOrient;
  if (Math.max(width, height) > MAX_PICTURE_SIDE) {
    throw badPicture(`The picture is ${width} × ${height}; a side can be ${MAX_PICTURE_SIDE} px`);
  }
  const encoder = picture.resize(THUMBNAIL).webp({ quality: 85, effort: 2 });
  const thumbnail = await encoder.toBuffer().catch(refuseAsDamaged);
  await db('media').where({ id: media.id }).update({ pictureType });
  return { width, height, thumbnail };
}

async function storeWebp(context, user, bytes) {
  const source = { chunks: [bytes], declaredSize: bytes.length, pictureType: 'image/webp' };
  return (await upload(context, user, randomUUID(), source)).key;
}

async function requirePicture(context, user, key) {
  const [media] = await requireReadable(context, user, [key]);
  if (!media.pictureType) await decode(context, media);
}

/** Gives `{ width, height, thumbKey }`. */
async function makeThumbnail(context, user, key) {
  const [media] = await requireReadable(context, user, [key]);
  const { thumbnail, ...size } = await decode(context, media);
  return { ...size, thumbKey: await storeWebp(context, user, thumbnail) };
}

/** Gives the key of a small square copy, which has none of the photo's metadata. */
async function makeAvatar(context, user, key) {
  const [media] = await requireReadable(context, user, [key]);
  const { thumbnail } = await decode(context, media);
  return storeWebp(context, user, await sharp(thumbnail).resize(AVATAR).webp().toBuffer());
}

module.exports = { makeAvatar, makeThumbnail, requirePicture };
