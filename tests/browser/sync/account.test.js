// Signing in and out, the Account screen, and the stand-in's 401.
const axios = require('axios');
const { startStandIn } = require('../../../backend/standIn');
const { WEB_DIR } = require('../../../scripts/support/project');
const { findAccessibilityFaults } = require('../../support/accessibility');
const { signIn } = require('../../support/accounts');
const { getServer, openApp } = require('../../support/browser');
const { newArtist } = require('../../support/community');
const {
  draftCards,
  drawLevel,
  leaveEditor,
  openDevice,
  showDrafts,
  startDrawing,
  waitForState,
} = require('../../support/devices');
const { expectColours, press, useLargestSize } = require('../../support/editor');

const field = (page, label) => page.getByLabel(label, { exact: true });
const waitForText = (page, words) => page.getByText(words).first().waitFor();

async function drawDraft(page) {
  await startDrawing(page);
  await drawLevel(page, 0);
  await leaveEditor(page);
}

async function openAccount(page) {
  await press(page, 'Your profile');
  await press(page, 'Account');
  await waitForText(page, 'Change password');
}

test('Sign-in names what is wrong, and keeps what was typed', async () => {
  const artist = await newArtist(await getServer());
  const page = await openApp({ guest: false });
  await field(page, 'Email').fill('not an email');
  await field(page, 'Password').fill('short');
  await press(page, 'Sign in');
  await waitForText(page, 'Email must look like');
  await waitForText(page, 'Password must be at least 8');
  expect(await findAccessibilityFaults(page)).toEqual([]);

  await field(page, 'Email').fill(` ${artist.email.toUpperCase()} `);
  await field(page, 'Password').fill('the wrong password');
  await press(page, 'Sign in');
  await page
    .getByRole('alert')
    .getByText(/password/i)
    .waitFor();
  await field(page, 'Password').fill(artist.password);
  await press(page, 'Sign in');
  await page.getByRole('heading', { name: 'Feed', exact: true }).waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Feed', exact: true }).waitFor();
});

test('a guest makes no calls, and their draft moves into one account and no other', async () => {
  const server = await getServer();
  const [first, second] = [await newArtist(server), await newArtist(server)];
  const page = await openApp();
  const calls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request.url()));
  await drawDraft(page);
  await waitForState(page, 'local');
  await press(page, 'Shared');
  await press(page, 'Sign in');
  expect(calls).toEqual([]);

  await signIn(page, first.email, first.password);
  await waitForText(page, '1 draft made as a guest');
  await press(page, 'Move');
  await showDrafts(page);
  await waitForState(page, 'synced');

  await openAccount(page);
  await press(page, 'Sign out');
  await signIn(page, second.email, second.password);
  await showDrafts(page);
  await waitForText(page, 'Start your first drawing');
  expect(await draftCards(page).count()).toBe(0);
  expect((await first.get('/drafts')).items).toHaveLength(1);
  expect((await second.get('/drafts')).items).toEqual([]);
});

test('the password can be changed, and the account deleted', async () => {
  const artist = await newArtist(await getServer());
  const page = await openDevice(artist);
  await openAccount(page);
  expect(await findAccessibilityFaults(page)).toEqual([]);
  await press(page, 'Change password');
  await field(page, 'Current password').fill(artist.password);
  await field(page, 'New password').fill('a newer password');
  await press(page, 'Change');
  await waitForText(page, 'Password changed');
  expect(await artist.statusOf('/me')).toBe(401);

  await press(page, 'Delete account');
  await field(page, 'Password').fill(artist.password);
  await press(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('alert').waitFor();
  expect(await findAccessibilityFaults(page)).toEqual([]);
  await field(page, 'Password').fill('a newer password');
  await press(page, 'Delete');
  await waitForText(page, 'Continue as guest');
  expect(await (await getServer()).context.db('users').where({ id: artist.id })).toEqual([]);
});

describe('against the stand-in', () => {
  let standIn;
  const switchTo = (mode) => axios.post(`${standIn.url}/stand-in/switch`, { mode });
  beforeEach(
    async () => (standIn = await startStandIn({ port: 0, webDir: WEB_DIR, logger: false })),
  );
  afterEach(() => standIn.close());

  test('a 401 leads to Sign-in, and the unsynced draft goes up afterwards', async () => {
    const page = await openDevice({ email: 'any@example.com', password: '' }, { url: standIn.url });
    await startDrawing(page);
    await drawLevel(page, 0);
    await switchTo('unauthorized');
    await press(page, 'Back');
    await waitForText(page, 'Please sign in again');
    await press(page, 'Sign in');
    await page.getByText('Please sign in again').waitFor({ state: 'hidden' });
    await showDrafts(page);
    await waitForState(page, 'synced');
  });

  test('signing in again over the Editor keeps its history', async () => {
    const page = await openDevice({ email: 'any@example.com', password: '' }, { url: standIn.url });
    await startDrawing(page);
    await useLargestSize(page);
    await switchTo('unauthorized');
    await drawLevel(page, 0);
    await waitForText(page, 'Please sign in again');
    await press(page, 'Sign in');
    await page.getByText('Please sign in again').waitFor({ state: 'hidden' });
    await expectColours(page, [[0, 0]], ['#000000']);
    await press(page, 'Undo');
    await expectColours(page, [[0, 0]], ['#ffffff']);
  });

  test('a refusing server leaves a draft local until it answers again', async () => {
    const page = await openDevice({ email: 'any@example.com', password: '' }, { url: standIn.url });
    await switchTo('refuse');
    await drawDraft(page);
    await waitForText(page, 'Offline');
    await waitForState(page, 'local');
    await switchTo('normal');
    await waitForState(page, 'synced');
  });
});
