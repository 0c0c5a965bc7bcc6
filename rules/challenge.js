// Field rules for a challenge, and what each type of challenge needs.
const { choiceRule, textRule } = require('./text');

const CHALLENGE_TYPES = ['selfie', 'finish', 'tracing', 'inspiration', 'free'];
const TYPES_WITH_IMAGE = ['tracing', 'inspiration'];
const CHALLENGE_TITLE_LENGTH = { min: 3, max: 80 };
const PROMPT_LENGTH = { min: 0, max: 500, multiline: true };
/** Opacity in percent of the locked reference layer that an entry starts with. */
const REFERENCE_OPACITY = { selfie: 40, tracing: 50 };

const ISO_TIME = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

const checkChallengeType = choiceRule('Type', CHALLENGE_TYPES);
const checkChallengeTitle = textRule('Title', CHALLENGE_TITLE_LENGTH);
const checkPrompt = textRule('Prompt', PROMPT_LENGTH);

/** Takes an ISO time with its zone. With `nowMs`, the time must also lie ahead. */
function checkEndsAt(input, nowMs = -Infinity) {
  const day = typeof input === 'string' && ISO_TIME.exec(input)?.[1];
  const timeMs = day ? Date.parse(input) : NaN;
  // Date.parse rolls 31 February over into March.
  if (Number.isNaN(timeMs) || !new Date(day).toISOString().startsWith(day)) {
    return { error: 'End date must be a date and time such as 2030-01-31T18:00:00Z' };
  }
  if (timeMs <= nowMs) return { error: 'End date must be in the future' };
  return { value: new Date(timeMs).toISOString() };
}

/** Checks that a challenge has what its type needs. An error also names its `field`. */
function checkChallengeMaterial(challenge) {
  const { type, prompt, baseDrawingId, imageKey } = challenge;
  if (type === 'finish' && !baseDrawingId) {
    return { field: 'baseDrawingId', error: 'A finish challenge needs one of your drawings' };
  }
  if (type !== 'finish' && baseDrawingId) {
    return { field: 'baseDrawingId', error: 'Only a finish challenge has a base drawing' };
  }
  if (type === 'tracing' && !imageKey) {
    return { field: 'imageKey', error: 'A tracing challenge needs an image' };
  }
  if (type === 'inspiration' && !imageKey && !prompt) {
    return { field: 'imageKey', error: 'An inspiration challenge needs a photo or a prompt' };
  }
  if (imageKey && !TYPES_WITH_IMAGE.includes(type)) {
    return { field: 'imageKey', error: 'Only tracing and inspiration challenges have an image' };
  }
  return { value: challenge };
}

module.exports = {
  REFERENCE_OPACITY,
  TYPES_WITH_IMAGE,
  checkChallengeMaterial,
  checkChallengeTitle,
  checkChallengeType,
  checkEndsAt,
  checkPrompt,
};
