// Field rules for signing in and for a profile.
const { countCharacters, foldText, lengthMessage, textRule } = require('./text');

const PASSWORD_LENGTH = { min: 8, max: 200 };
const DISPLAY_NAME_LENGTH = { min: 3, max: 30 };
const BIO_LENGTH = { min: 0, max: 300, multiline: true };

const checkEmailText = textRule('Email', { min: 1, max: 254 });
const checkNameText = textRule('Display name', DISPLAY_NAME_LENGTH);

function checkEmail(input) {
  const text = checkEmailText(input);
  if (text.error) return text;
  const value = text.value.toLowerCase().normalize('NFC');
  const wellFormed = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(value);
  return wellFormed ? { value } : { error: 'Email must look like name@example.com' };
}

/** Spaces count. NFKC makes a password the same from every keyboard. */
function checkPassword(input) {
  if (input === undefined || input === '') return { error: 'Password is required' };
  if (typeof input !== 'string') return { error: 'Password must be text' };
  const length = countCharacters(input);
  if (length < PASSWORD_LENGTH.min) {
    return { error: `Password must be at least ${PASSWORD_LENGTH.min} characters` };
  }
  if (length > PASSWORD_LENGTH.max) return { error: lengthMessage('Password', PASSWORD_LENGTH) };
  return { value: input.normalize('NFKC') };
}

function checkDisplayName(input) {
  const text = checkNameText(typeof input === 'string' ? input.replace(/\s+/g, ' ') : input);
  if (text.error || foldText(text.value) !== '') return text;
  return { error: 'Display name needs more than # signs' };
}

const checkBio = textRule('Bio', BIO_LENGTH);

module.exports = {
  DISPLAY_NAME_LENGTH,
  PASSWORD_LENGTH,
  checkBio,
  checkDisplayName,
  checkEmail,
  checkPassword,
};
