// Turns OpenRaster's tree of groups into our flat list of layers, keeping the picture where it can.
import { MAX_LAYER_NAME_LENGTH } from '../../../rules/canvas';
import { CLIPPING_OP, modeOfOp } from './compositeOps';
import { damaged, MAX_PIECES } from './limits';
import { quote } from './notices';

const isTrue = (value) => value?.trim().toLowerCase() === 'true';

// Some writers follow their locale and put a decimal comma.
export function readNumber(text, fallback, what) {
  const number = text?.trim() ? Number(text.replace(',', '.')) : fallback;
  if (!Number.isFinite(number)) throw damaged(`${what} is not a number`);
  return number;
}

function readName(attributes, fallback, notices) {
  const given = (attributes.name ?? '').replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  if (!given.trim()) return fallback;
  const name = Array.from(given).slice(0, MAX_LAYER_NAME_LENGTH).join('');
  if (name !== given) notices.add('Long names were shortened', name);
  return name;
}

// What layers and groups have in common. Opacity stays a fraction until the groups are gone.
function readLooks({ tag, attributes }, notices) {
  const name = readName(attributes, tag === 'stack' ? 'Group' : 'Layer', notices);
  const { blendMode, lacking, isMask } = modeOfOp(attributes['composite-op']);
  if (isMask) {
    notices.add(
      `Layers cannot erase those below here (${quote(lacking)}), so these are hidden`,
      name,
    );
  } else if (lacking) {
    notices.add(
      `The blend mode ${quote(lacking)} is not available, so ${blendMode} stands in`,
      name,
    );
  }
  const opacity = readNumber(attributes.opacity, 1, `the opacity of ${quote(name)}`);
  return {
    name,
    blendMode,
    opacity: Math.min(1, Math.max(0, opacity)),
    visible: attributes.visibility?.trim().toLowerCase() !== 'hidden' && !isMask,
    locked: isTrue(attributes['edit-locked']),
    clipped:
      attributes['composite-op']?.trim() === CLIPPING_OP ||
      isTrue(attributes['alpha-preserve']) ||
      isTrue(attributes['sd:clipped']),
  };
}

function readLayer(element, pictureElements, notices) {
  const { attributes } = element;
  const looks = readLooks(element, notices);
  const isReference = isTrue(attributes['sd:reference']);
  if (pictureElements.length > MAX_PIECES) throw damaged(`${quote(looks.name)} has too many parts`);
  const readOffset = (text) => Math.round(readNumber(text, 0, `the place of ${quote(looks.name)}`));
  return {
    ...looks,
    alphaLock: isTrue(attributes['sd:alpha-lock']),
    isReference,
    includeInExport: isReference,
    isSelected: isTrue(attributes.selected),
    paper: attributes['sd:paper'],
    pictures: pictureElements.map(({ attributes: { src = '', 'sd:src': whole, x, y } }) => ({
      src: whole ?? src,
      x: readOffset(x),
      y: readOffset(y),
    })),
  };
}

// One layer with those clipped to it is what a clipping group is here, so nothing is lost.
// The same goes for any group that only gathers Normal layers at full strength.
function keepsPicture(group, bases, isIsolated) {
  if (bases.length <= 1) return true;
  if (!isIsolated) return !group.clipped;
  const isPlain = ({ blendMode }) => blendMode === 'normal';
  return group.opacity === 1 && !group.clipped && isPlain(group) && bases.slice(1).every(isPlain);
}

function dissolve(element, notices) {
  const { attributes } = element;
  const group = readLooks(element, notices);
  const isIsolated = attributes.isolation?.trim() !== 'auto';
  const layers = flattenStack(element, notices);
  if (attributes['sd:wrapper'] === 'paper') return layers;
  const isOurs = attributes['sd:wrapper'] === 'clipping';
  // At the bottom of an isolated group a layer has nothing to blend with, or to clip to outside it.
  const isBase = (layer, index) => !layer.clipped || (isIsolated && index === 0);
  const bases = layers.filter(isBase);
  const isExact = keepsPicture(group, bases, isIsolated) && !(group.clipped && layers.length > 1);
  if (!isOurs) {
    const caveat = isExact ? '' : ', which may look different where their layers overlap';
    notices.add(`Groups were dissolved into their layers${caveat}`, group.name);
  }
  return layers.map((layer, index) => {
    const locked = layer.locked || group.locked;
    // A clipped layer gets the group's looks through its base.
    if (!isBase(layer, index) && bases.length) return { ...layer, locked };
    const takesGroupMode = isIsolated && (index === 0 || layer.blendMode === 'normal');
    return {
      ...layer,
      locked,
      visible: layer.visible && group.visible,
      opacity: layer.opacity * group.opacity,
      blendMode: takesGroupMode ? group.blendMode : layer.blendMode,
      clipped: group.clipped || (layer.clipped && (!isIsolated || isOurs)),
    };
  });
}

// The layers of a <stack>, bottom first.
export function flattenStack({ children }, notices) {
  const layers = [];
  let basesBelow = 0;
  for (const element of [...children].reverse()) {
    const { tag, attributes } = element;
    let found = [];
    if (tag === 'layer') found = [readLayer(element, [element], notices)];
    else if (tag !== 'stack') {
      notices.add('Text and filter layers were left out', attributes.name || tag);
    } else if (isTrue(attributes['sd:pieces'])) {
      found = [readLayer(element, element.children, notices)];
    } else found = dissolve(element, notices);

    if (found[0]?.clipped && basesBelow > 1) {
      notices.add('These layers now clip to the one layer below them, not to all', found[0].name);
    }
    basesBelow += found.filter((layer) => !layer.clipped && !layer.paper).length;
    layers.push(...found);
  }
  return layers;
}
