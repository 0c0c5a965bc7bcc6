// A script that replay cannot run ends with an error that names its place.
const { replay } = require('../../scripts/replay/run');

const SECOND_STEPS = [
  [{ do: 'paint' }, /Step 1 \(paint\): "do" must be one of/],
  [{ do: 'setLayer', opacity: 101 }, /Step 1 \(setLayer\): "opacity"/],
  [{ do: 'transform', angle: 90 }, /Step 1 \(transform\): "angle"/],
  [{ do: 'pause', ms: -1 }, /Step 1 \(pause\): "ms"/],
  [{ do: 'stroke', points: [[1]] }, /Step 1 \(stroke\): "points"/],
  [{ do: 'importImage', file: 'absent.png' }, /Step 1 \(importImage\): .*absent\.png/],
];

const failure = (message) => ({ code: 1, stdout: '', stderr: expect.stringMatching(message) });

test.each(SECOND_STEPS)('%j', async (step, message) => {
  const run = replay({ width: 512, height: 512, steps: [{ do: 'addLayer' }, step] });
  await expect(run).rejects.toMatchObject(failure(message));
});

test('a canvas that is too large', async () => {
  const run = replay({ width: 4097, height: 512, steps: [] });
  await expect(run).rejects.toMatchObject(failure(/512 to 4096/));
});
