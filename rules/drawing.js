// Field rules for publishing a drawing, and which of its layers may leave the device.
const { choiceRule, countCharacters, foldText, lengthMessage, textRule } = require('./text');

const DRAWING_TITLE_LENGTH = { min: 1, max: 60 };
const TAG_LENGTH = { min: 2, max: 24 };
const MAX_TAGS = 10;
const VISIBILITIES = ['public', 'friends', 'private'];

const checkDrawingTitle = textRule('Title', DRAWING_TITLE_LENGTH);
const checkVisibility = choiceRule('Visibility', VISIBILITIES);

/** Checks one tag or search term: ` #Cats` gives `cats`. */
function checkTag(input) {
  if (typeof input !== 'string') return { error: 'A tag must be text' };
  const value = foldText(input);
  const length = countCharacters(value);
  if (length < TAG_LENGTH.min || length > TAG_LENGTH.max) {
    return { error: lengthMessage('A tag', TAG_LENGTH) };
  }
  if (!/^[\p{L}\p{M}\p{N}-]+$/u.test(value)) {
    return { error: `The tag "${value}" can have only letters, digits and hyphens` };
  }
  return { value };
}

/** Checks a list of tags, dropping repeats. */
function checkTags(input) {
  const given = input ?? [];
  if (!Array.isArray(given)) return { error: 'Tags must be a list' };
  const tags = new Set();
  for (const item of given) {
    const tag = checkTag(item);
    if (tag.error) return tag;
    tags.add(tag.value);
    if (tags.size > MAX_TAGS) return { error: `A drawing can have at most ${MAX_TAGS} tags` };
  }
  return { value: [...tags] };
}

/** Splits what was typed into a tags field: `#cats#ink, sky` gives three. */
const splitTags = (typed) => typed.split(/[\s,#＃，、،]+/).filter(Boolean);

/**
 * The layers (bottom first) that publishing freezes: those that show, without references and
 * without layers clipped to one that is left out.
 */
function layersToFreeze(layers) {
  let baseIsKept = true;
  return layers.filter((layer) => {
    const shows = layer.visible && layer.opacity > 0 && !layer.isReference;
    if (!layer.clipped) baseIsKept = shows;
    return shows && baseIsKept;
  });
}

module.exports = {
  MAX_TAGS,
  checkDrawingTitle,
  checkTag,
  checkTags,
  checkVisibility,
  layersToFreeze,
  splitTags,
};
