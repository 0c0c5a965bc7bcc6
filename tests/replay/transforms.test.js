// Moving, mirroring, turning and scaling a layer's content.
const sharp = require('sharp');
const {
  act,
  gapBetween,
  isSamePicture,
  keep,
  photo,
  playBeforeAll,
  pngOf,
  shot,
  square,
  transform,
} = require('../support/layerScenes');
const { eachPixel, inkOf } = require('../support/marks');
const { readPixels } = require('../support/pixels');

// No two neighbours are alike, so any filtering shows.
const confetti = (width, height) =>
  pngOf(width, height, (x, y) => [
    (x * 37) % 256,
    (y * 91) % 256,
    (x * y) % 256,
    255 - (x % 3) * 90,
  ]);

async function contentOf({ data, width, height }, change = (image) => image) {
  const edges = { left: width, top: height, right: 0, bottom: 0 };
  eachPixel({ width, height }, (x, y, at) => {
    if (data[at + 3] === 0) return;
    [edges.left, edges.top] = [Math.min(edges.left, x), Math.min(edges.top, y)];
    [edges.right, edges.bottom] = [Math.max(edges.right, x + 1), y + 1];
  });
  const { left, top, right, bottom } = edges;
  const cut = await sharp(data, { raw: { width, height, channels: 4 } })
    .extract({ left, top, width: right - left, height: bottom - top })
    .png()
    .toBuffer();
  const content = await readPixels(await change(sharp(cut)).toBuffer());
  return { ...content, centre: [(left + right) / 2, (top + bottom) / 2] };
}

function centreOfInk(picture) {
  let [across, down, ink] = [0, 0, 0];
  eachPixel(picture, (x, y, at) => {
    const alpha = picture.data[at + 3];
    [across, down, ink] = [across + alpha * (x + 0.5), down + alpha * (y + 0.5), ink + alpha];
  });
  return [across / ink, down / ink];
}

describe.each([
  [300, 120],
  [301, 120],
  [121, 301],
])('content of %i × %i pixels', (width, height) => {
  const LOSSLESS = {
    move: [{ dx: 13, dy: -27 }, { dx: -13, dy: 27 }, (image) => image],
    'move of a fraction': [{ dx: 2.5 }, { dx: -2.5 }, (image) => image],
    'horizontal mirror': [{ mirror: 'horizontal' }, { mirror: 'horizontal' }, (i) => i.flop()],
    'vertical mirror': [{ mirror: 'vertical' }, { mirror: 'vertical' }, (i) => i.flip()],
    'quarter turn': [{ degrees: 90 }, { degrees: -90 }, (image) => image.rotate(90)],
    'half turn': [{ degrees: 180 }, { degrees: 180 }, (image) => image.rotate(180)],
    'mirror and then turn': [
      { mirror: 'horizontal', degrees: 90 },
      { mirror: 'horizontal', degrees: 90 },
      (image) => image.flop().rotate(90),
    ],
  };
  const quarter = transform({ degrees: 90 });
  const scenes = playBeforeAll({
    all: [
      [photo(confetti(width, height)), shot('start')],
      Object.entries(LOSSLESS).map(([name, [there, back]]) => [
        [transform(there), shot(name), transform(back), shot(`${name} back`)],
      ]),
      [quarter, quarter, quarter, quarter, shot('round')],
    ],
  });

  test.each(Object.keys(LOSSLESS))('loses nothing in a %s, and comes back', async (name) => {
    const { start, [name]: changed, [`${name} back`]: back } = scenes.all;
    const [{ dx = 0, dy = 0 }, , change] = LOSSLESS[name];
    const [found, expected] = [await contentOf(changed), await contentOf(start, change)];
    expect(isSamePicture(found, expected)).toBe(true);
    const [x, y] = expected.centre;
    expect(gapBetween(found.centre, [x + dx, y + dy])).toBeLessThanOrEqual(0.5);
    expect(isSamePicture(back, start)).toBe(true);
  });

  test('is where it began after four quarter turns', () => {
    expect(isSamePicture(scenes.all.round, scenes.all.start)).toBe(true);
  });
});

describe('content past the edge', () => {
  const awayAndBack = (...between) => [
    [photo(confetti(300, 120)), shot('start'), transform({ dx: -600, dy: 333 }), shot('away')],
    [between, transform({ dx: 600, dy: -333 }), shot('back')],
  ];
  const scenes = playBeforeAll({
    'at once': awayAndBack(),
    'after a reopen': awayAndBack(act('reopen')),
    'from OpenRaster': awayAndBack(['export', 'open'].map((to) => act(to, { file: 'away.ora' }))),
    limit: [
      [square([255, 0, 0, 255]), shot('start'), keep('moved', transform({ dx: -749 }))],
      [keep('scaled', transform({ scale: 39 })), shot('refused')],
      [transform({ dx: -748, dy: 748 }), transform({ dx: 748, dy: -748 }), shot('back')],
    ],
    empty: [keep('transform', transform({ dx: 1 }))],
  });

  test.each(['at once', 'after a reopen', 'from OpenRaster'])('comes back %s', (name) => {
    const { start, away, back } = scenes[name];
    expect(inkOf(away)).toBe(0);
    expect(isSamePicture(back, start)).toBe(true);
  });

  test('may reach one canvas beyond it, and not a pixel more', () => {
    const { start, moved, scaled, refused, back } = scenes.limit;
    expect(moved.refused).toMatch(/one canvas beyond/);
    expect(scaled.refused).toMatch(/one canvas beyond/);
    expect([refused, back].map((picture) => isSamePicture(picture, start))).toEqual([true, true]);
  });

  test('is not invented for an empty layer', () => {
    expect(scenes.empty.transform.refused).toMatch(/empty/);
  });
});

describe('a resampled square', () => {
  const [SIDE, COLOUR] = [400, [40, 120, 200, 160]];
  const CHANGES = [
    { degrees: 30, scale: 0.9 },
    { degrees: 45, scale: 0.6, dx: 31.25, dy: -40.5 },
    { degrees: 0, scale: 1.2, dx: 3 },
    { degrees: 0, scale: 1.001, dx: 0.3 },
    { degrees: 0, scale: 0.5 },
    { degrees: 17, scale: 0.3 },
    { degrees: -70, scale: 0.11, dx: 5 },
    { degrees: 0, scale: 0.03 },
  ];
  const stripes = pngOf(SIDE, SIDE, (x) => (x % 3 ? [255, 255, 255, 255] : [0, 0, 0, 255]));
  const scenes = playBeforeAll({
    plain: [
      square(COLOUR, SIDE),
      CHANGES.map((change, index) => [transform(change), shot(`${index}`), act('undo')]),
    ],
    striped: [photo(stripes), transform({ scale: 0.07 }), shot('picture')],
    speck: [
      square(COLOUR, SIDE),
      keep('shrunk', transform({ scale: 0.0001 })),
      transform({ scale: 0.005 }),
      shot('picture'),
    ],
  });

  test.each(CHANGES.map((change, index) => [change, index]))(
    'after %j has the right place and area, and no seams',
    ({ degrees, scale, dx = 0, dy = 0 }, index) => {
      const picture = scenes.plain[index];
      const centre = [256 + dx, 256 + dy];
      expect(gapBetween(centreOfInk(picture), centre)).toBeLessThan(0.15);
      expect(inkOf(picture) / ((SIDE * scale) ** 2 * (COLOUR[3] / 255))).toBeCloseTo(1, 1);

      const radians = (degrees * Math.PI) / 180;
      const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
      let [inside, outside] = [0, 0];
      eachPixel(picture, (x, y, at) => {
        const [across, down] = [x + 0.5 - centre[0], y + 0.5 - centre[1]];
        const reach = Math.max(
          Math.abs(across * cos + down * sin),
          Math.abs(down * cos - across * sin),
        );
        const depth = (SIDE * scale) / 2 - reach;
        if (depth > 3) inside = Math.max(inside, gapBetween(picture.at(x, y), COLOUR));
        if (depth < -3) outside = Math.max(outside, picture.data[at + 3]);
      });
      expect(inside).toBeLessThanOrEqual(2);
      expect(outside).toBe(0);
    },
  );

  test('of fine stripes shrinks to an even grey', () => {
    for (let x = 246; x < 266; x++) {
      expect(Math.abs(scenes.striped.picture.at(x, 256)[0] - 170)).toBeLessThanOrEqual(16);
    }
  });

  test('is not shrunk to nothing', () => {
    expect(scenes.speck.shrunk.refused).toMatch(/too small/);
    expect(inkOf(scenes.speck.picture)).toBeGreaterThan(1);
  });
});

describe('a large turned layer, whose bounding box has tiles with no source', () => {
  const scenes = playBeforeAll(
    { turned: [square([0, 0, 255, 255], 1800), transform({ degrees: 17 }), shot('picture', 1)] },
    { width: 2048, height: 2048 },
  );

  test('keeps its middle and leaves the corners clear', () => {
    expect(scenes.turned.picture.at(1024, 1024)).toEqual([0, 0, 255, 255]);
    expect(scenes.turned.picture.at(130, 130)[3]).toBe(0);
  });
});
