// Reads the size and paper that an artist typed for a blank drawing.
import { CANVAS_SIDE_MESSAGE, isCanvasSide } from '../../../rules/canvas';
import { readHex } from '../../../rules/colour';
import { checkForm } from '../../../rules/text';

// The zero of each run of digits that a phone's number pad may type: Arabic, Persian, Indic, Thai.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function toWesternDigit(character) {
  const digit = ZEROS.map((zero) => character.codePointAt(0) - zero).find((n) => n >= 0 && n < 10);
  return digit ?? character;
}

// Takes "2048", "2 048", "2,048", "2.048" and "2048 px".
function checkSide(typed) {
  const plain = Array.from(typed.normalize('NFKC').replace(/\s/g, ''), toWesternDigit).join('');
  const digits = /^(\d+|\d[,.']\d{3})(px)?$/i.exec(plain)?.[1].replace(/\D/, '');
  return isCanvasSide(Number(digits)) ? { value: Number(digits) } : { error: CANVAS_SIDE_MESSAGE };
}

function checkPaper(typed) {
  const value = readHex(typed);
  return value || typed === null ? { value } : { error: 'Type a colour such as #f6eedc' };
}

/** `paper` is null for none. Gives `{ values }`, or `{ errors }` by field. */
export const checkBlank = (form) =>
  checkForm({ width: checkSide, height: checkSide, paper: checkPaper }, form);
