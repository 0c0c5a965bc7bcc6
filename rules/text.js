// Cleans, folds and measures users' text. Every check gives `{ value }` or `{ error }`.

const LONE_SURROGATE = /[\ud800-\udfff]/u;
const CONTROL_BUT_SPACING = /[^\P{Cc}\t\n\r]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// A paste may carry this much stray space per allowed character before it is refused unread.
const RAW_UNITS_PER_CHARACTER = 8;

/** Length in code points, so that an emoji counts once. */
const countCharacters = (text) => Array.from(text).length;

/** The form in which tags, search terms and display names are compared. */
function foldText(text) {
  return text
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .toLowerCase()
    .normalize('NFKC')
    .replace(/^[#\s]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function lengthMessage(label, { min, max }) {
  const range = min > 0 ? `${min} to ${max}` : `at most ${max}`;
  return `${label} must be ${range} characters`;
}

/** Makes the check for a text field. With `min` 0 the field may be left out. */
function textRule(label, { min, max, multiline = false }) {
  const wrongLength = { error: lengthMessage(label, { min, max }) };
  return (given) => {
    const input = given ?? '';
    if (typeof input !== 'string') return { error: `${label} must be text` };
    if (input.length > (max + 100) * RAW_UNITS_PER_CHARACTER) return wrongLength;
    if (LONE_SURROGATE.test(input) || CONTROL_BUT_SPACING.test(input)) {
      return { error: `${label} holds a character that cannot be shown` };
    }
    const spaced = multiline ? input.replace(/\r\n?/g, '\n') : input.replace(/[\t\r\n]+/g, ' ');
    const value = spaced.replace(INVISIBLE, '').trim() === '' ? '' : spaced.trim();
    if (value === '' && min > 0) return { error: `${label} is required` };
    const length = countCharacters(value);
    return length < min || length > max ? wrongLength : { value };
  };
}

/** Makes the check for a field that takes one of a few words. */
function choiceRule(label, choices) {
  return (value) =>
    choices.includes(value)
      ? { value }
      : { error: `${label} must be one of ${choices.join(', ')}` };
}

/** Runs `{ field: check }` over a form. Gives `{ values }`, or `{ errors }` by field. */
function checkForm(checks, form) {
  const values = {};
  const errors = {};
  for (const [field, check] of Object.entries(checks)) {
    const result = check(form[field]);
    if (result.error) errors[field] = result.error;
    else values[field] = result.value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
}

module.exports = { checkForm, choiceRule, countCharacters, foldText, lengthMessage, textRule };
