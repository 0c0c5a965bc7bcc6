// The shared components' behaviour on a phone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderApp, renderPart } from '../../tests/support/renderApp';
import { showToast } from '../store/toast';
import { ConfirmDialog } from './ConfirmDialog';
import { CrashScreen } from './CrashScreen';
import { LabelledSlider } from './LabelledSlider';
import { PillButton } from './PillButton';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

function SheetWithQuestion() {
  const [isOpen, setOpen] = useState(true);
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet title="Layers" visible={isOpen} onClose={() => setOpen(false)}>
      <PillButton label="Delete" onPress={() => setAsking(true)} />
      <ConfirmDialog visible={isAsking} title="Sure?" onCancel={() => setAsking(false)} />
    </Sheet>
  );
}

// Android asks the newest listener first, until one takes the press.
function watchBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}

test('the app launches to its first screen', async () => {
  await renderApp();
  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
});

test('the back button closes a dialog first and then the sheet beneath it', async () => {
  const pressBack = watchBackButton();
  await renderPart(<SheetWithQuestion />);
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Sure?');

  await pressBack();
  expect(screen.queryByText('Sure?')).toBeNull();
  expect(screen.getByText('Layers')).toBeTruthy();

  await pressBack();
  expect(screen.queryByText('Layers', { includeHiddenElements: true })).toBeNull();
});

test('a screen reader reaches only the topmost of screen, sheet and dialog', async () => {
  const pressBack = watchBackButton();
  const reachable = () =>
    ['Canvas', 'Layers', 'Sure?'].filter((words) => screen.queryByText(words));
  await renderPart(
    <>
      <Text>Canvas</Text>
      <SheetWithQuestion />
    </>,
  );
  const deleteButton = await screen.findByRole('button', { name: 'Delete' });
  expect(reachable()).toEqual(['Layers']);
  fireEvent.press(deleteButton);
  await screen.findByText('Sure?');
  expect(reachable()).toEqual(['Sure?']);
  await pressBack();
  expect(reachable()).toEqual(['Layers']);
  await pressBack();
  expect(reachable()).toEqual(['Canvas']);
});

describe('with the keyboard up', () => {
  const HOME_BAR = 34;
  const KEYBOARD_TOP = 336;

  // Android leaves the navigation bar out of the keyboard's height, and sends no early notice.
  function moveKeyboard(way) {
    const isIos = Platform.OS === 'ios';
    const endCoordinates = { height: KEYBOARD_TOP - (isIos ? 0 : HOME_BAR) };
    for (const stage of isIos ? ['Will', 'Did'] : ['Did']) {
      act(() => DeviceEventEmitter.emit(`keyboard${stage}${way}`, { endCoordinates }));
    }
  }

  const renderAboveHomeBar = (element) =>
    renderPart(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: HOME_BAR, left: 0 }}>
        {element}
      </SafeAreaInsetsContext>,
    );

  afterEach(() => moveKeyboard('Hide'));

  test('a screen ends at its top edge, even one that opened later', async () => {
    moveKeyboard('Show');
    await renderAboveHomeBar(<Screen />);
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: KEYBOARD_TOP });
    moveKeyboard('Hide');
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: HOME_BAR });
    moveKeyboard('Show');
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: KEYBOARD_TOP });
  });

  test('a tap beside a sheet closes the keyboard, and only the next one the sheet', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderPart(<SheetWithQuestion />);
    const backdrop = await screen.findByTestId('sheet-backdrop', { includeHiddenElements: true });
    moveKeyboard('Show');
    fireEvent.press(backdrop);
    expect(dismiss).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Layers')).toBeTruthy();
    moveKeyboard('Hide');
    fireEvent.press(backdrop);
    expect(screen.queryByText('Layers')).toBeNull();
  });
});

test('a slider shows the value under the finger and commits it once', async () => {
  const onCommit = jest.fn();
  await renderPart(<LabelledSlider label="Size" unit="px" value={10} onCommit={onCommit} />);
  const shown = (value) => screen.getByText(value, { includeHiddenElements: true });

  fireEvent(screen.getByLabelText('Size'), 'valueChange', 42);
  expect(shown('42 px')).toBeTruthy();
  expect(onCommit).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Size'), 'slidingComplete', 42);
  expect(onCommit.mock.calls).toEqual([[42]]);
  expect(shown('10 px')).toBeTruthy();
});

test('a loading button takes no second press', async () => {
  await renderPart(<PillButton label="Publish" loading onPress={() => {}} />);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a toast shows and leaves by itself', async () => {
  const { store } = await renderPart(<Text>Drafts</Text>);
  jest.useFakeTimers();
  act(() => store.dispatch(showToast('Saved')));
  expect(screen.getByText('Saved')).toBeTruthy();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Saved')).toBeNull();
  jest.useRealTimers();
});

test('a crash shows its cause, and trying again brings the screen back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Out of paint');
    return <Text>Mended</Text>;
  }
  await renderPart(
    <CrashScreen>
      <Fragile />
    </CrashScreen>,
  );
  expect(screen.getByText(/Out of paint/)).toBeTruthy();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeTruthy();
});
