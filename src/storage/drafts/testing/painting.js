// Paints stand-in tiles into a stored draft. A tile's bytes spell its label, so any mix-up shows.
import fs from 'node:fs';
import path from 'node:path';
import { documentFolder } from '../../../../tests/support/phone/disk';
import { openDraft } from '..';

export const SCOPE = 'guest';

export const bytesOf = (label) => new Uint8Array(Buffer.from(label));

export const artworkOf = (tiles) => ({
  width: 512,
  height: 512,
  paper: '#ffffff',
  layers: [
    {
      id: 'layer',
      name: 'Layer 1',
      visible: true,
      opacity: 100,
      locked: false,
      blendMode: 'normal',
      alphaLock: false,
      clipped: false,
      isReference: false,
      includeInExport: false,
      tiles,
    },
  ],
});

export const tilesOf = (session) => session.record?.artwork.layers[0].tiles ?? {};

/** Writes `{ key: label }` as new tiles, and gives their ids by key. */
export async function writeTiles(session, labels) {
  const tiles = {};
  for (const [key, label] of Object.entries(labels)) {
    tiles[key] = session.newTileId();
    await session.writeTile(tiles[key], 'raw', bytesOf(label));
  }
  return tiles;
}

export async function paint(session, labels, options) {
  const tiles = { ...tilesOf(session), ...(await writeTiles(session, labels)) };
  return session.commit({ artwork: artworkOf(tiles), thumbnail: bytesOf('thumbnail') }, options);
}

export async function labelsOf(session, tiles = tilesOf(session)) {
  const labels = {};
  for (const [key, id] of Object.entries(tiles)) {
    labels[key] = Buffer.from((await session.readTile(id)).bytes).toString();
  }
  return labels;
}

export async function storeDraft(id, labels, scope = SCOPE) {
  const session = await openDraft(scope, id);
  await paint(session, labels);
  await session.close();
}

/** The stored picture as `{ key: label }`, or null when the draft is not stored. */
export async function readDraft(id, scope = SCOPE) {
  const session = await openDraft(scope, id);
  try {
    return session.record && (await labelsOf(session));
  } finally {
    await session.close();
  }
}

export const diskPath = (id, name = '') => path.join(documentFolder, 'drafts', SCOPE, id, name);

export function filesOf(id) {
  if (!fs.existsSync(diskPath(id))) return [];
  const names = fs.readdirSync(diskPath(id), { recursive: true });
  return names.filter((name) => fs.statSync(diskPath(id, name)).isFile()).sort();
}

/** A closed draft has a manifest, its contents and a thumbnail beside its tiles. */
export const fileCountAtRest = (labels) => (labels ? Object.keys(labels).length + 3 : 0);
