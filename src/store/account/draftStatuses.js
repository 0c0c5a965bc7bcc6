// The sync status of each draft of the signed-in account, by id.
import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './actions';

const draftSync = createSlice({
  name: 'draftSync',
  initialState: {},
  reducers: { statusesChanged: (state, { payload }) => void Object.assign(state, payload) },
  extraReducers: (builder) => builder.addCase(userChanged, () => ({})),
});

export const { statusesChanged } = draftSync.actions;
export default draftSync.reducer;
