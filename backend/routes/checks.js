// Checks for fields that no form fills in: ids, numbers, flags and paging.
const { readHex } = require('../../rules/colour');

const MAX_PAGE = 10_000;

/** Makes a check from a test, and the words for what the field must be. */
const must = (description, passes) => (value, field) =>
  passes(value) ? { value } : { error: `${field} must be ${description}` };

/** Lets a field be left out. */
const optional = (check, fallback) => (value, field) =>
  value === undefined ? { value: fallback } : check(value, field);

const nullable = (check) => (value, field) => (value === null ? { value } : check(value, field));

/** A field that is null unless it is given. */
const orNull = (check) => optional(nullable(check), null);

const checkId = must(
  'an id of 1 to 64 letters, digits, hyphens, underscores or inner dots',
  (value) => typeof value === 'string' && /^[\w-][\w.-]{0,63}$/.test(value),
);

const checkFlag = must('true or false', (value) => typeof value === 'boolean');

const wholeNumber = (min, max) =>
  must(
    `a whole number from ${min} to ${max}`,
    (value) => Number.isInteger(value) && value >= min && value <= max,
  );

/** A number as a query string carries it. */
const inDigits = (check) => (value, field) =>
  check(typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : NaN, field);

function checkColour(given, field) {
  const value = readHex(given);
  return value ? { value } : { error: `${field} must be a hex colour such as #ff8800` };
}

const listOfAtMost = (max, check) => (given, field) => {
  if (!Array.isArray(given) || given.length > max) {
    return { error: `${field} must be a list of at most ${max}` };
  }
  const results = given.map((item, index) => check(item, `${field}[${index}]`));
  return results.find(({ error }) => error) ?? { value: results.map(({ value }) => value) };
};

const ID = { id: checkId };
const CURSOR = { cursor: optional(inDigits(wholeNumber(0, Number.MAX_SAFE_INTEGER))) };
const PAGING = { ...CURSOR, page: optional(inDigits(wholeNumber(1, MAX_PAGE))) };

module.exports = {
  CURSOR,
  ID,
  PAGING,
  checkColour,
  checkFlag,
  checkId,
  inDigits,
  listOfAtMost,
  must,
  nullable,
  optional,
  orNull,
  wholeNumber,
};
