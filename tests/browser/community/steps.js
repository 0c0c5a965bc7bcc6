// The taps and looks that the community's browser tests share.
const path = require('node:path');
const { findAccessibilityFaults } = require('../../support/accessibility');
const { signIn } = require('../../support/accounts');
const { getServer, openApp } = require('../../support/browser');
const { newArtist } = require('../../support/community');
const { eventually } = require('../../support/eventually');
const { centreOf } = require('../../support/gestures');

// Tabs that are not in front stay in the page, hidden from screen readers.
const IN_FRONT = ':not([aria-hidden="true"] *)';

const join = async (name) => newArtist(await getServer(), name);

/** Resolves to a new device on which the artist has signed in. */
async function openAs(artist, options) {
  const page = await openApp({ guest: false, ...options });
  await signIn(page, artist.email);
  return page;
}

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const words = (page, text) => page.getByText(text, { exact: true }).and(page.locator(IN_FRONT));
const tile = (page, { title, artist }) =>
  page.getByRole('button', { name: `${title}, ${artist.displayName}` });

const tap = (page, name) => button(page, name).click();
const tapArtist = (page, { displayName }) =>
  page.getByRole('button', { name: new RegExp(`^${displayName} `) }).click();
const see = (page, text) => words(page, text).first().waitFor();
const seeAlert = (page, text) => page.getByRole('alert').filter({ hasText: text }).waitFor();
const answer = (page, name) => tap(page.getByRole('alertdialog'), name);
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const openOwnProfile = (page) => page.getByRole('button', { name: /^Your profile/ }).click();

/** Taps where a button is, as a finger would, even if it is disabled. */
async function tapAt(locator) {
  const { x, y } = await centreOf(locator);
  await locator.page().touchscreen.tap(x, y);
}

async function searchTag(page, tag) {
  await openTab(page, 'Search');
  await tap(page, 'Drawings');
  await field(page, 'Tag').fill(tag);
}

async function openProfileOf(page, { displayName }) {
  await openTab(page, 'Search');
  await tap(page, 'Artists');
  await field(page, 'Display name').fill(displayName);
  await tapArtist(page, { displayName });
  await page.getByRole('heading', { name: displayName }).waitFor();
}

async function openListed(page, tab, { title }) {
  await openTab(page, tab);
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

async function choosePhoto(page, buttonName, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Checks a loaded screen with axe. With SCREENSHOTS set to a folder, saves its picture there. */
async function inspect(page, name) {
  await eventually(async () => expect(await page.getByRole('progressbar').count()).toBe(0));
  // What fades in has too little contrast until it has.
  await eventually(async () => expect(await findAccessibilityFaults(page)).toEqual([]));
  if (!process.env.SCREENSHOTS) return;
  const file = `${page.viewportSize().width}-${name}.png`;
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, file) });
}

module.exports = {
  answer,
  button,
  choosePhoto,
  field,
  inspect,
  join,
  openAs,
  openListed,
  openOwnProfile,
  openProfileOf,
  openTab,
  searchTag,
  see,
  seeAlert,
  tap,
  tapArtist,
  tapAt,
  tile,
  words,
};
