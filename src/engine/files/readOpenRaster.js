// Opens an OpenRaster file: first a quick look that refuses what it must, then layer after layer.
import { strFromU8 } from 'fflate';
import { contentLimits, MAX_CANVAS_SIDE, MAX_LAYERS, MIN_CANVAS_SIDE } from '../../../rules/canvas';
import { readHex } from '../../../rules/colour';
import { newLayer } from '../layers/layer';
import { Refusal } from '../Refusal';
import { imageFromFile, newSurface, using } from '../tiles/images';
import { encloses, intersection, overlaps } from '../tiles/rects';
import { checksum } from './checksum';
import { flattenStack, readNumber } from './flattenStack';
import * as limits from './limits';
import { createNotices, quote } from './notices';
import { isWholePng, PNG_HEADER_BYTES, pngSize } from './pngChecks';
import { readStackXml } from './stackXml';
import { listZip, unpack } from './zipReader';

const { damaged } = limits;
const STACK_NAME = 'stack.xml';

const plainPath = (path) => path.replace(/\\/g, '/').replace(/^(\.?\/)+/, '');

// Finds entries by path. A file that was unpacked and zipped again may have them all in a folder.
async function openArchive(file) {
  const entries = new Map((await listZip(file)).map((entry) => [plainPath(entry.name), entry]));
  const stackPath = entries.has(STACK_NAME)
    ? STACK_NAME
    : [...entries.keys()].find((path) => path.endsWith(`/${STACK_NAME}`));
  if (!stackPath) throw entries.size ? limits.notOpenRaster() : damaged('it is empty');
  const folder = stackPath.slice(0, -STACK_NAME.length);
  return (path) => entries.get(folder + plainPath(path));
}

async function readImageElement(entry) {
  if (entry.size > limits.MAX_STACK_BYTES) {
    const limit = limits.MAX_STACK_BYTES / limits.MEGABYTE;
    throw new Refusal(`That file's list of layers unpacks to more than ${limit} MB`);
  }
  const bytes = await unpack(entry);
  if ((await checksum(bytes)) !== entry.crc) throw damaged('its list of layers cannot be read');
  return readStackXml(strFromU8(bytes));
}

function readCanvas({ attributes }, notices) {
  const sides = [attributes.w, attributes.h].map((side) => readNumber(side, NaN, 'its size'));
  if (!sides.every((side) => Number.isInteger(side) && side > 0)) throw damaged('it has no size');
  const given = sides.join(' × ');
  if (Math.max(...sides) > MAX_CANVAS_SIDE) {
    throw new Refusal(`That canvas is ${given} pixels, and the limit is ${MAX_CANVAS_SIDE} a side`);
  }
  const [width, height] = sides.map((side) => Math.max(side, MIN_CANVAS_SIDE));
  if (Math.min(...sides) < MIN_CANVAS_SIDE) {
    notices.add(
      `The canvas was padded at the right and bottom, from ${given} to ${width} × ${height} pixels`,
    );
  }
  return { width, height };
}

// A list of one picture with its entry and rectangle, or an empty one for a kind that we cannot draw.
async function inspectPicture({ src, x, y }, { name, entryAt, canvas, notices }) {
  const entry = entryAt(src);
  if (!entry) throw damaged(`the picture of ${quote(name)} is missing`);
  const size = pngSize(await unpack(entry, PNG_HEADER_BYTES));
  if (!size && /\.png$/i.test(src)) throw damaged(`the picture of ${quote(name)} is not a PNG`);
  if (!size) {
    notices.add('Only PNG layers can be read, so these are empty', name);
    return [];
  }
  const { width, height } = size;
  if (
    width * height > limits.MAX_PICTURE_PIXELS ||
    Math.max(width, height) > limits.MAX_PICTURE_SIDE
  ) {
    throw new Refusal(
      `The layer ${quote(name)} is too large at ${width} × ${height} pixels. The limit is ` +
        `${Math.floor(limits.MAX_PICTURE_PIXELS / 1e6)} megapixels and ${limits.MAX_PICTURE_SIDE} a side`,
    );
  }
  const rect = { x, y, width, height };
  if (!encloses(contentLimits(canvas), rect)) {
    notices.add('What lay more than one canvas beyond the edge was cut off', name);
  }
  return overlaps(contentLimits(canvas), rect) ? [{ entry, rect }] : [];
}

// Decodes no picture. Resolves to a plan for readOpenRaster, with `notices` of what has to change.
// The file is `{ size, read(start, length) }`, and must stay open until the plan has been read.
export async function inspectOpenRaster(file) {
  if (file.size > limits.MAX_FILE_BYTES) throw new Refusal('That file is larger than 4 GB');
  const notices = createNotices();
  const entryAt = await openArchive(file);
  const image = await readImageElement(entryAt(STACK_NAME));
  const canvas = readCanvas(image, notices);
  const stack = image.children.find(({ tag }) => tag === 'stack');
  const found = stack ? flattenStack(stack, notices) : [];

  const paper = found.length > 1 && found[0].visible ? readHex(found[0].paper) : null;
  if (paper) found.shift();
  if (found.length === 0) throw damaged('it has no layers');
  if (found.length > MAX_LAYERS) {
    throw new Refusal(`That file has ${found.length} layers, and the limit is ${MAX_LAYERS}`);
  }
  for (const layer of found) {
    const context = { name: layer.name, entryAt, canvas, notices };
    const inspected = [];
    for (const picture of layer.pictures)
      inspected.push(...(await inspectPicture(picture, context)));
    layer.pictures = inspected;
  }
  return { ...canvas, paper, layers: found, notices: notices.list() };
}

async function decode(graphics, { entry, rect }, kept, name) {
  const bytes = await unpack(entry);
  const image = (await isWholePng(bytes)) && imageFromFile(graphics, bytes);
  if (!image) throw damaged(`the picture of ${quote(name)} cannot be read`);
  if (encloses(kept, rect)) return image;
  return using(image, () =>
    using(newSurface(graphics, kept.width, kept.height), (surface) => {
      surface.getCanvas().drawImage(image, rect.x - kept.x, rect.y - kept.y);
      return surface.makeImageSnapshot();
    }),
  );
}

// Resolves to `{ artwork, selectedLayerId }`, whose tiles stay in the engine until it is disposed.
export async function readOpenRaster(engine, plan, { onProgress } = {}) {
  const { width, height, paper } = plan;
  const pictureCount = plan.layers.flatMap(({ pictures }) => pictures).length;
  const layers = [];
  let picturesDone = 0;
  for (const { pictures, isSelected: _selected, paper: _paper, ...fields } of plan.layers) {
    const tiles = {};
    for (const picture of pictures) {
      const kept = intersection(picture.rect, contentLimits(plan));
      const image = await decode(engine.graphics, picture, kept, fields.name);
      const options = { onProgress: (part) => onProgress?.((picturesDone + part) / pictureCount) };
      const cutting = engine.tilesFromImage(image, kept.x, kept.y, options);
      Object.assign(tiles, await cutting.finally(() => image.dispose()));
      picturesDone++;
    }
    engine.tiles.retain(tiles);
    layers.push(newLayer({ ...fields, opacity: Math.round(fields.opacity * 100), tiles }));
  }
  const selected =
    layers[plan.layers.findIndex(({ isSelected }) => isSelected)] ??
    layers.filter(({ visible, locked }) => visible && !locked).at(-1) ??
    layers.at(-1);
  return { artwork: { width, height, paper, layers }, selectedLayerId: selected.id };
}
