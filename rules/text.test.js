// The field rules, on text as people type it.
const fc = require('fast-check');
const { checkDisplayName, checkEmail, checkPassword } = require('./account');
const { checkEndsAt } = require('./challenge');
const { checkDrawingTitle, checkTag, checkTags, splitTags } = require('./drawing');
const { checkPostBody } = require('./forum');
const { checkForm, foldText } = require('./text');

test.each([
  [checkTags, splitTags(' #Cats,＃ＣＡＴＳ#हिन्दी  Öl-1'), ['cats', 'हिन्दी', 'öl-1']],
  [checkDrawingTitle, '🎨'.repeat(60), '🎨'.repeat(60)],
  [checkPostBody, ' one\r\ntwo ', 'one\ntwo'],
  [checkEndsAt, '2040-01-01T02:00+02:00', '2040-01-01T00:00:00.000Z'],
])('clean input %#', (check, typed, value) => expect(check(typed)).toEqual({ value }));

test.each([
  [checkTag, 'two words', 'letters, digits and hyphens'],
  [checkTags, Array.from({ length: 11 }, (_, n) => `t${n}`), 'at most 10'],
  [checkDrawingTitle, ' \u200b ', 'required'],
  [checkDisplayName, 'ab', '3 to 30'],
  [checkEndsAt, '2040-02-31T00:00Z', 'date and time'],
])('refusal %# names its cause', (check, typed, cause) =>
  expect(check(typed).error).toContain(cause),
);

test('a form gets an error for each field', () => {
  const { errors } = checkForm({ email: checkEmail, password: checkPassword }, { email: 'a@b' });
  expect(Object.keys(errors)).toEqual(['email', 'password']);
});

test('what the form has folded, the server leaves alone', () => {
  const settles = (text) => foldText(foldText(text)) === foldText(text);
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), settles), { seed: 1, numRuns: 2000 });
});
