// The phone's own gesture and display code, from gesture-handler's events to real pixels.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { wipeDisk } from '../../../tests/support/phone/disk';
import { renderApp } from '../../../tests/support/renderApp';
import { writeAccount } from '../../storage/account';
import { listDrafts } from '../../storage/drafts';
import { readOnlyChanged } from '../../store/editor';
import { showToast } from '../../store/toast';
import { brushAdjusted } from '../../store/tools/slice';
import { startGesture, watchScreen } from './testing/phoneGlass';

// The paper fits as a square of 256 points, from (22, 60).
const STAGE = { width: 300, height: 376 };
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

let store;
let colourAt;

const touch = (id, x, y) => ({ id, x, y });
const expectColour = (x, y, colour) => waitFor(() => expect(colourAt(x, y)).toEqual(colour));
const history = () => ['past', 'future'].map((side) => store.getState().editor[side].length);

function drawAcross(y, options) {
  const gesture = startGesture(options);
  gesture.down(touch(0, 60, y));
  gesture.move(touch(0, 150, y));
  gesture.finish(touch(0, 240, y));
}

function tapWith(count) {
  const fingers = Array.from({ length: count }, (_, id) => touch(id, 80 + 50 * id, 280));
  // The clock stands still, so the tap is short however busy the machine is.
  const { now } = performance;
  const timeMs = performance.now();
  performance.now = () => timeMs;
  const gesture = startGesture();
  fingers.forEach((finger) => gesture.down(finger));
  gesture.finish(...fingers);
  performance.now = now;
}

beforeEach(async () => {
  wipeDisk();
  await writeAccount(null);
  colourAt = watchScreen(STAGE);
  ({ store } = await renderApp());
  fireEvent.press(await screen.findByLabelText('New'));
  fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout: STAGE } });
  act(() => void store.dispatch(brushAdjusted({ size: 160 })));
  await expectColour(150, 100, WHITE);
});

test('a finger inks from touch-down, and a tap leaves a dot', async () => {
  const gesture = startGesture();
  gesture.down(touch(0, 100, 100));
  await expectColour(100, 100, BLACK);
  gesture.finish(touch(0, 100, 100));
  await waitFor(() => expect(history()).toEqual([1, 0]));
  expect(colourAt(120, 100)).toEqual(WHITE);
});

test('a stroke reaches both ends, two fingers undo it and three bring it back', async () => {
  drawAcross(120);
  await expectColour(240, 120, BLACK);
  expect(colourAt(60, 120)).toEqual(BLACK);
  tapWith(2);
  await expectColour(150, 120, WHITE);
  tapWith(3);
  await expectColour(150, 120, BLACK);
  expect(colourAt(80, 280)).toEqual(WHITE);
});

test("a pen's pressure sets the width, and a palm beside it does nothing", async () => {
  const gesture = startGesture({ pressure: 0.3 });
  gesture.down(touch(0, 60, 120));
  gesture.down(touch(1, 200, 260));
  gesture.move(touch(0, 150, 120), touch(1, 220, 280));
  gesture.up(touch(0, 240, 120));
  gesture.finish(touch(1, 220, 280));
  await expectColour(238, 120, BLACK);
  await waitFor(() => expect(history()).toEqual([1, 0]));
  expect([colourAt(150, 127), colourAt(200, 260), colourAt(220, 280)]).toEqual(
    Array(3).fill(WHITE),
  );
});

test("a pen's tap and each of its moves have their own pressure", async () => {
  const tap = startGesture({ pressure: 0.3 });
  tap.down(touch(0, 100, 260));
  tap.finish(touch(0, 100, 260));
  await expectColour(100, 260, BLACK);
  expect(colourAt(100, 267)).toEqual(WHITE);

  const flick = startGesture({ pressure: 0.1 });
  flick.down(touch(0, 60, 120));
  flick.pressWith(1);
  flick.move(touch(0, 240, 120));
  flick.finish(touch(0, 240, 120));
  await expectColour(225, 126, BLACK);
  expect(colourAt(65, 126)).toEqual(WHITE);
});

test('news from the store waits until the pen lifts', async () => {
  const gesture = startGesture();
  gesture.down(touch(0, 100, 100));
  await expectColour(100, 100, BLACK);
  await act(async () => void store.dispatch(showToast('Not synced')));
  expect(screen.queryByText('Not synced')).toBeNull();
  gesture.finish(touch(0, 100, 100));
  await screen.findByText('Not synced');
});

test('a pinch zooms about the fingers, and leaves the pixels and the history alone', async () => {
  drawAcross(120);
  drawAcross(260);
  tapWith(2);
  await waitFor(() => expect(history()).toEqual([1, 1]));
  const { artwork } = store.getState().editor;

  const gesture = startGesture();
  gesture.down(touch(0, 120, 160));
  gesture.down(touch(1, 180, 160));
  gesture.move(touch(0, 90, 160), touch(1, 210, 160));
  gesture.finish(touch(0, 90, 160), touch(1, 210, 160));
  await expectColour(150, 80, BLACK);
  expect([colourAt(150, 120), colourAt(90, 160)]).toEqual([WHITE, WHITE]);
  expect(store.getState().editor.artwork).toBe(artwork);
  expect(history()).toEqual([1, 1]);
});

test('a draft that someone else is editing shows who, and takes no ink', async () => {
  act(() => void store.dispatch(readOnlyChanged('Ada is editing')));
  expect(screen.getByText('Ada is editing')).toBeTruthy();
  drawAcross(120);
  expect(store.getState().toast.message).toMatch('Ada is editing');
  expect(history()).toEqual([0, 0]);
});

test('going to the background saves at once, though Android stops every timer there', async () => {
  drawAcross(120);
  await waitFor(() => expect(history()).toEqual([1, 0]));
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  const { setTimeout, performance } = global;
  const { now } = performance;
  let timeMs = performance.now();
  // On a slow phone, each step of the save has to let other work in.
  performance.now = () => (timeMs += 10);
  global.setTimeout = () => ({});
  await act(() => listeners.at(-1)[1]('background'));
  global.setTimeout = setTimeout;
  performance.now = now;
  expect(await listDrafts('guest')).toHaveLength(1);
});
