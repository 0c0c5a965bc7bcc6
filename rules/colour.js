// Colours as they are typed and as they are stored (#rrggbb), shared by the app and the backend.
const tinycolor = require('tinycolor2');

const MAX_PALETTE_COLOURS = 64;

// Takes `f00`, `#FF0000` and the like, with stray spaces or full-width digits; otherwise null.
function readHex(typed) {
  if (typeof typed !== 'string') return null;
  const digits = typed.normalize('NFKC').replace(/\s/g, '');
  return /^#?([0-9a-f]{3}){1,2}$/i.test(digits) ? tinycolor(digits).toHexString() : null;
}

module.exports = { MAX_PALETTE_COLOURS, readHex };
