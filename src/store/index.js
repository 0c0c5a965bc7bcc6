// The app's store.
import * as account from './account';
import { assembleStore } from './assemble';
import * as community from './community';
import * as drafts from './drafts';
import * as editor from './editor';
import * as tools from './tools';

const PARTS = [account, community, drafts, editor, tools];

export const createStore = () => assembleStore(PARTS);

// Loads what the first screen needs from storage.
export const launch = () => async (dispatch) => {
  for (const { start } of PARTS) {
    if (start) await dispatch(start());
  }
};
