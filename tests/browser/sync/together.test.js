// Inviting a friend to a draft, and taking turns on it.
const { findAccessibilityFaults } = require('../../support/accessibility');
const { getServer } = require('../../support/browser');
const { newArtist } = require('../../support/community');
const {
  draftCards,
  drawLevel,
  leaveEditor,
  openDevice,
  openDraft,
  startDrawing,
  waitForState,
} = require('../../support/devices');
const { expectColours, press, useLargestSize } = require('../../support/editor');

const [BLACK, WHITE] = ['#000000', '#ffffff'];
const LEVELS = [-60, 0, 60].map((height) => [0, height]);

test('a friend is invited, waits while the owner edits, then draws on the newest revision', async () => {
  const server = await getServer();
  const [owner, friend] = [await newArtist(server, 'Owner'), await newArtist(server, 'Friend')];
  await owner.befriend(friend);
  const own = await openDevice(owner);
  await startDrawing(own);
  await useLargestSize(own);
  await drawLevel(own, -60);
  await leaveEditor(own);

  await press(own, 'Invite friends to Untitled');
  await press(own, `Invite ${friend.displayName}`);
  await own.getByRole('alertdialog').getByText('Layer 1').waitFor();
  expect(await findAccessibilityFaults(own)).toEqual([]);
  await press(own, 'Share');
  await own.getByRole('button', { name: `Remove ${friend.displayName}` }).waitFor();
  await press(own, 'Close');
  await openDraft(own);

  const other = await openDevice(friend);
  await press(other, 'Shared');
  await waitForState(other, 'synced');
  await press(other, 'Mine');
  expect(await draftCards(other).count()).toBe(0);
  await press(other, 'Shared');
  await openDraft(other);
  const notice = other.getByText(`${owner.displayName} is editing`).first();
  await notice.waitFor();
  await useLargestSize(other);
  await drawLevel(other, 60);
  await expectColours(other, LEVELS, [BLACK, WHITE, WHITE]);

  await drawLevel(own, 0);
  await leaveEditor(own);
  await notice.waitFor({ state: 'hidden' });
  await expectColours(other, LEVELS, [BLACK, BLACK, WHITE]);
  await drawLevel(other, 60);
  await leaveEditor(other);
  await waitForState(other, 'synced');

  await openDraft(own);
  await expectColours(own, LEVELS, [BLACK, BLACK, BLACK]);
});
