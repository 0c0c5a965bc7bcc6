// The Brush Panel's pictures of each preset.
import { readPixels } from '../../../tests/support/pixels';
import { getGraphics } from '../../utils/graphics';
import { PRESETS, presetNamed, renderBrushPreview } from '.';

const previewOf = (brush) =>
  renderBrushPreview(getGraphics(), { brush, colour: '#cc3300', width: 300, height: 80 });

test('each of the sixteen presets has a picture of its own', () => {
  expect(new Set(PRESETS.map(previewOf)).size).toBe(16);
});

test('a stroke is in the chosen colour and fits its picture, however large the brush', async () => {
  const uri = previewOf({ ...presetNamed('Round brush'), size: 200 });
  const picture = await readPixels(
    Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'),
  );
  expect([picture.width, picture.height, picture.at(150, 40)]).toEqual([
    300,
    80,
    [204, 51, 0, 255],
  ]);
  for (let x = 0; x < 300; x++) expect(picture.at(x, 0)[3] + picture.at(x, 79)[3]).toBe(0);
});
