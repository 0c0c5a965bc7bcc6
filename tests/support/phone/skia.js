// Real Skia through CanvasKit, with surfaces that are premultiplied as a phone's are.
const { Mock } = require('@shopify/react-native-skia/lib/module/mock');
const { makeDirectSurface } = require('../../../src/utils/directSkia');

// These two reach for native modules as they load.
jest.mock('@shopify/react-native-skia/lib/module/Platform', () => ({
  Platform: { OS: 'web', PixelRatio: 1 },
}));
jest.mock('@shopify/react-native-skia/lib/module/skia/core/Font', () => ({}));

const library = Mock(global.CanvasKit);
library.Skia.Surface.Make = (width, height) => makeDirectSurface(global.CanvasKit, width, height);

module.exports = library;
