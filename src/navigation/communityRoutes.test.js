// Every community screen as a phone renders it, reached by taps, on a real server.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking, Platform } from 'react-native';
import { makeModerator, newArtist } from '../../tests/support/community';
import { chooseDayNext } from '../../tests/support/phone/datePicker';
import { setConnected } from '../../tests/support/phone/network';
import { renderApp } from '../../tests/support/renderApp';
import { setUpCommunity } from '../store/community/testing/community';
import { storePaintedDraft } from '../store/community/testing/paintedDraft';
import { dayOf } from '../utils/wording';

const community = setUpCommunity();

// The server answers when it will, which is not inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  jest.restoreAllMocks();
  setConnected(true);
});

const join = (name) => newArtist(community.server, name);
const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const pressText = async (words) => fireEvent.press(await screen.findByText(words));
const type = async (label, typed) =>
  fireEvent.changeText(await screen.findByLabelText(label), typed);
const see = (words) => screen.findAllByText(words);

async function openAs(artist) {
  const store = await community.signInAs(artist);
  return renderApp({ serverUrl: community.server.url, store });
}

test('feed, drawing, profile, search and report', async () => {
  const [owner, fan] = await Promise.all([join('Owner'), join('Fan')]);
  const drawing = await owner.publish({ tags: ['boats'] });
  await fan.follow(owner);
  await openAs(fan);

  await press('Like, 0 likes');
  await press(/^Harbour, Owner/);
  await press('Report drawing');
  await type('Reason', 'Copied');
  await press('Send report');
  await see('Report sent');
  await pressText(owner.displayName);
  await see('1 follower');
  await press('Back');
  await press('#boats');
  await screen.findByLabelText(/^Harbour, Owner.*1 like/);
  await press('Artists');
  await type('Display name', owner.displayName);
  await see('1 drawing');
  expect((await owner.get(`/drawings/${drawing.id}`)).likeCount).toBe(1);
});

test('own profile, its editing, a drawing’s editing and the reports queue', async () => {
  const artist = await join();
  await makeModerator(community.server, artist);
  await artist.publish();
  await openAs(artist);

  await press('Your profile');
  await press('Edit profile');
  await type('Bio', 'Ink');
  await press('Save');
  await see('Ink');
  await press('Reports queue');
  await see(/^Reported drawing|^No open reports/);
  await press('Back');
  await press(/^Harbour/);
  await press('Edit');
  await press('Friends');
  await press('Save');
  await see('Friends. Only your friends can see it.');
  expect((await artist.get('/me')).bio).toBe('Ink');
});

test('forum, new thread and thread, online and off', async () => {
  await openAs(await join());
  await press('Forum');
  await press('New thread');
  await type('Title', 'Drawing hands');
  await type('Message', 'How?');
  await press('Post thread');
  await type('Your reply', 'Slowly');
  await press('Reply');
  await see('Slowly');

  act(() => setConnected(false));
  expect(screen.getByLabelText('Reply')).toBeDisabled();
  await see('Offline');
});

test('a challenge ends with the day that the platform’s picker gives', async () => {
  const artist = await join();
  const day = new Date(new Date().getFullYear() + 1, 2, 14, 9, 30);
  await openAs(artist);
  await press('Challenges');
  await press('New challenge');
  await type('Title', 'Pi day');

  if (Platform.OS === 'android') {
    chooseDayNext(day);
    await press(/^End date:/);
    await see(dayOf(day));
  } else {
    const picker = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(picker, 'change', { nativeEvent: { timestamp: day.getTime() } });
  }
  await press('Create challenge');
  await see('No entries yet');

  const [{ endsAt }] = (await artist.get('/challenges')).items;
  expect(new Date(endsAt)).toEqual(new Date(day.getFullYear(), 2, 14, 23, 59, 59, 999));
});

test('a denied camera offers the library and Settings, and starts once it is allowed', async () => {
  const artist = await join();
  const { title } = await artist.startChallenge({ type: 'selfie' });
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: true });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAs(artist);
  await press('Challenges');
  await pressText(title);
  await press('Enter');

  await see('Choose a photo');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  await act(() => onAppState('active'));
  await waitFor(() => expect(screen.getByLabelText('Take photo')).toBeDisabled());
});

test('publish, from a draft in the Editor to its own page', async () => {
  const artist = await join();
  await storePaintedDraft(artist.id, [{ patches: { '0,0': '#0000ff' } }]);
  const { store } = await openAs(artist);
  await press('Drafts');
  await press(/^Open draft/);
  await waitFor(() => expect(store.getState().editor.status).toBe('open'));
  await press('Menu');
  await press('Publish');
  await type('Title', 'Blue square');
  await press('Publish');
  await see('Public. Everyone can see it and find it.');
  const { items } = await artist.get(`/users/${artist.id}/drawings`);
  expect(items).toMatchObject([{ title: 'Blue square', width: 600 }]);
});
