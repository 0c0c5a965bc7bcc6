// The tools part of the store, kept on the device between launches.
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { readDocument, writeDocument } from '../../storage/documents';
import { showToast } from '../toast';
import tools, { toolsRestored } from './slice';

const DOCUMENT = 'settings/tools';
const SETTLE_MS = 200;

const keeper = createListenerMiddleware();
keeper.startListening({
  predicate: (action, now, before) => now.tools !== before.tools && !toolsRestored.match(action),
  async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
    cancelActiveListeners();
    await delay(SETTLE_MS);
    await writeDocument(DOCUMENT, getState().tools).catch(() =>
      dispatch(showToast('Your brush and colour settings could not be saved')),
    );
  },
});

export const reducers = { tools };
export const middleware = [keeper.middleware];

export const start = () => async (dispatch) => {
  const saved = await readDocument(DOCUMENT);
  // A session starts with the brush in hand: a forgotten eraser looks like a broken canvas.
  if (saved) dispatch(toolsRestored({ ...saved, tool: 'brush' }));
};
