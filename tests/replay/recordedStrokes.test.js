// Real pen and finger strokes through every preset.
const { colourErrorOf, differenceOf, range } = require('../support/marks');
const { fingerLines, hasRecordedStrokes, penPainting } = require('../support/recordedStrokes');
const { PRESET_NAMES, band, brush, colour, paintScenes } = require('../support/scenes');

const SIDE = 512;
const MARGIN = 40;
const SIZE = 16;

if (!hasRecordedStrokes) console.warn('Skipping the recorded strokes: ../shared/data is absent');

(hasRecordedStrokes ? test : test.skip).each(PRESET_NAMES)(
  '%s marks only near recorded strokes, and in their colour',
  async (preset) => {
    const isOnPaint = /Smudge|Blur|raser/.test(preset);
    const ground = isOnPaint
      ? range(0, 480, 40).map((left) => band('#3060c0', left, left + 24))
      : [];
    const paint = (strokes) => [ground, brush(preset, { size: SIZE }), colour('#3060c0'), strokes];
    const pictures = await paintScenes(
      { ground, pen: paint(penPainting(SIDE, MARGIN)), finger: paint(fingerLines(SIDE, MARGIN)) },
      { width: SIDE, height: SIDE },
    );
    const isInMargin = (x, y) => Math.min(x, y, SIDE - x, SIDE - y) < MARGIN - 2 * SIZE;
    for (const picture of [pictures.pen, pictures.finger]) {
      expect(differenceOf(pictures.ground, picture).total / 255).toBeGreaterThan(1500);
      expect(differenceOf(pictures.ground, picture, isInMargin).largest).toBe(0);
      // Dye darkens where strokes overlap.
      if (!/Watercolour|Felt|Highlighter/.test(preset)) {
        expect(colourErrorOf(picture, [0x30, 0x60, 0xc0], 128)).toBeLessThanOrEqual(7);
      }
    }
  },
);
