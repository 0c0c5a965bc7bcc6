// `npm run brush-sheet`: paints the brush sheet and the README's picture into docs/images.
const path = require('node:path');
const sharp = require('sharp');
const { replay } = require('../replay/run');
const { painting } = require('./painting');
const { brushSheet } = require('./sheet');

const IMAGES = path.join(__dirname, '../../docs/images');
const FONT_FILE = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const LABEL_HEIGHT = 20;

const labelImage = ({ text, x, y }) => ({
  input: {
    text: { text, font: `Inter SemiBold ${LABEL_HEIGHT}`, fontfile: FONT_FILE, rgba: true },
  },
  left: x,
  top: y - LABEL_HEIGHT / 2,
});

async function paint(name, script, labels = []) {
  const run = await replay({ ...script, steps: [...script.steps, { do: 'export', file: name }] });
  const { data, width, height } = await run.picture(name);
  const file = path.join(IMAGES, name);
  await sharp(data, { raw: { width, height, channels: 4 } })
    .composite(labels.map(labelImage))
    .removeAlpha()
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(file);
  console.log(path.relative('.', file));
}

async function main() {
  const { script, labels } = brushSheet();
  await paint('brush-sheet.png', script, labels);
  await paint('painting.png', painting());
}

main();
