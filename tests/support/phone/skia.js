// Real Skia through CanvasKit, with a phone's premultiplied surfaces and its stricter arguments.
const { Mock } = require('@shopify/react-native-skia/lib/module/mock');
const { JsiSkCanvas } = require('@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas');
const { makeDirectSurface } = require('../../../src/utils/directSkia');

// These two reach for native modules as they load.
jest.mock('@shopify/react-native-skia/lib/module/Platform', () => ({
  Platform: { OS: 'web', PixelRatio: 1 },
}));
jest.mock('@shopify/react-native-skia/lib/module/skia/core/Font', () => ({}));

const library = Mock(global.CanvasKit);
library.Skia.Surface.Make = (width, height) => makeDirectSurface(global.CanvasKit, width, height);

// A phone's Skia copies the whole buffer behind a view, and throws on a paint that is undefined.
const { Data } = library.Skia;
const fromBytes = Data.fromBytes.bind(Data);
Data.fromBytes = (bytes) => fromBytes(new Uint8Array(bytes.buffer));
for (const name of ['drawImage', 'drawImageOptions', 'drawImageCubic', 'drawImageRectOptions']) {
  const draw = JsiSkCanvas.prototype[name];
  JsiSkCanvas.prototype[name] = function (...given) {
    if (given.includes(undefined))
      throw new Error(`${name}: a phone refuses an undefined argument`);
    return draw.apply(this, given);
  };
}

module.exports = library;
