// The Drafts screen on real storage, with a stand-in for the editor that it opens.
import fs from 'node:fs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { wipeDisk } from '../../../tests/support/phone/disk';
import { renderPart } from '../../../tests/support/renderApp';
import { listDrafts } from '../../storage/drafts';
import { diskPath, SCOPE, storeDraft } from '../../storage/drafts/testing/painting';
import { DraftsScreen } from '.';
import { checkBlank } from './blankForm';

const Stack = createNativeStackNavigator();
const Editor = jest.fn(() => null);

const renderDrafts = () =>
  renderPart(
    <Stack.Navigator>
      <Stack.Screen name="Drafts" component={DraftsScreen} />
      <Stack.Screen name="Editor">{({ route }) => Editor(route.params)}</Stack.Screen>
    </Stack.Navigator>,
  );

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

// The list renders on a timer of its own, which may fall due during any wait.
const storedDrafts = () => act(() => listDrafts(SCOPE));

beforeEach(() => {
  wipeDisk();
  Editor.mockClear();
});

test('New opens a white 2048 px canvas in one tap', async () => {
  await renderDrafts();
  await screen.findByText('Start your first drawing');
  await press('New');
  expect(Editor).toHaveBeenLastCalledWith({
    draftId: expect.any(String),
    blank: { width: 2048, height: 2048, paper: '#ffffff' },
  });
});

test('a custom size is checked beside its field, and may have no paper', async () => {
  await renderDrafts();
  await press('Custom size');
  await press('Portrait');
  await press('No paper');
  fireEvent.changeText(screen.getByLabelText('Width'), '511');
  await press('Start drawing');
  expect(screen.getByText(/whole number from 512 to 4096/)).toBeTruthy();
  expect(Editor).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Width'), '512');
  await press('Start drawing');
  expect(Editor.mock.lastCall[0].blank).toEqual({ width: 512, height: 2048, paper: null });
});

test('sizes and colours are read as people type them', () => {
  const read = (width) => checkBlank({ width, height: '512', paper: ' F00 ' }).values;
  for (const typed of [' 2048 ', '2,048', '2.048', '2 048 px', '２０４８', '٢٠٤٨']) {
    expect(read(typed)).toEqual({ width: 2048, height: 512, paper: '#ff0000' });
  }
  for (const typed of ['', '4097', '600.5', '-600', '1e3']) expect(read(typed)).toBeUndefined();
});

test('a long press deletes a draft only after asking', async () => {
  await storeDraft('a', { '0,0': 'sky' });
  await renderDrafts();
  await screen.findByLabelText('local');
  await screen.findByTestId('draft-thumbnail', { includeHiddenElements: true });

  await press(/^Delete draft/);
  await press('Cancel');
  expect(await storedDrafts()).toHaveLength(1);

  fireEvent(screen.getByRole('button', { name: /^Open draft/ }), 'longPress');
  await press('Delete');
  await screen.findByText('Start your first drawing');
  expect(await storedDrafts()).toEqual([]);
});

test('a damaged draft says so, and the others open', async () => {
  await storeDraft('good', { '0,0': 'sky' });
  await storeDraft('bad', { '0,0': 'sky' });
  fs.writeFileSync(diskPath('bad', 'manifest.1'), '{"form');
  const { store } = await renderDrafts();
  await press(/^Open draft Unreadable/);
  await waitFor(() => expect(store.getState().toast.message).toMatch('damaged'));
  await press(/^Open draft Untitled/);
  expect(Editor).toHaveBeenLastCalledWith({ draftId: 'good' });
});
