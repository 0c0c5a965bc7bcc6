// The stored form of a draft's manifest and contents, and the checks on both. See docs/formats.md.
import { BLEND_MODES, isCanvasSide, MAX_LAYERS } from '../../../rules/canvas';

export const FORMAT = 1;

export const PROBLEM_MESSAGES = {
  damaged: 'This draft is damaged and cannot be opened.',
  newer: 'This draft was saved by a newer version of the app. Update the app to open it.',
};

export const MISSING_TILE_MESSAGE = 'Part of this drawing is missing from storage.';

const LAYER_SWITCHES = [
  'visible',
  'locked',
  'alphaLock',
  'clipped',
  'isReference',
  'includeInExport',
];

const isText = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

// Ids become file names, and the parts of a lease's name.
export const isId = (value) => isText(value) && /^[\w-]{1,100}$/.test(value);

const isTileMap = (tiles) =>
  isObject(tiles) &&
  Object.keys(tiles).every((key) => /^-?\d{1,2},-?\d{1,2}$/.test(key) && isId(tiles[key]));

const isLayer = (layer) =>
  isObject(layer) &&
  isText(layer.id) &&
  isText(layer.name) &&
  Number.isFinite(layer.opacity) &&
  layer.opacity >= 0 &&
  layer.opacity <= 100 &&
  BLEND_MODES.includes(layer.blendMode) &&
  LAYER_SWITCHES.every((name) => typeof layer[name] === 'boolean') &&
  isTileMap(layer.tiles);

const isArtwork = (artwork) =>
  isObject(artwork) &&
  isCanvasSide(artwork.width) &&
  isCanvasSide(artwork.height) &&
  (artwork.paper === null || (isText(artwork.paper) && /^#[0-9a-f]{6}$/i.test(artwork.paper))) &&
  Array.isArray(artwork.layers) &&
  artwork.layers.length >= 1 &&
  artwork.layers.length <= MAX_LAYERS &&
  artwork.layers.every(isLayer) &&
  new Set(artwork.layers.map(({ id }) => id)).size === artwork.layers.length;

export const isContents = (contents) =>
  isObject(contents) &&
  isArtwork(contents.artwork) &&
  (!contents.composite || isTileMap(contents.composite));

export const isManifest = (manifest) =>
  isObject(manifest) &&
  manifest.format === FORMAT &&
  isId(manifest.contentsId) &&
  (manifest.thumbnailId === null || isId(manifest.thumbnailId)) &&
  (manifest.title === null || isText(manifest.title)) &&
  (manifest.challenge === null || isObject(manifest.challenge)) &&
  isCanvasSide(manifest.width) &&
  isCanvasSide(manifest.height) &&
  isText(manifest.updatedAt) &&
  !Number.isNaN(Date.parse(manifest.updatedAt));

export const tileIdsOf = ({ artwork, composite }) =>
  [...artwork.layers.map(({ tiles }) => tiles), composite ?? {}].flatMap((tiles) =>
    Object.values(tiles),
  );
