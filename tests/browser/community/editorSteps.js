// The way from an open Editor to the Publish form.
const editor = require('../../support/editor');
const { field, tap } = require('./steps');

/** A thick line through the middle of the canvas. */
async function paintBlueLine(page) {
  await editor.canvasOf(page).waitFor();
  await editor.chooseColour(page, '0000ff');
  await editor.useLargestSize(page);
  await editor.drawLine(page, [-80, 0], [80, 0]);
  await editor.expectColours(page, [[0, 0]], ['#0000ff']);
}

async function openPublish(page, title) {
  await tap(page, 'Menu');
  await tap(page, 'Publish');
  await field(page, 'Title').fill(title);
}

module.exports = { openPublish, paintBlueLine };
