// The short message at the bottom of the screen.
import { createSlice } from '@reduxjs/toolkit';

const toast = createSlice({
  name: 'toast',
  // The count lets the same message show twice in a row.
  initialState: { message: null, count: 0 },
  reducers: {
    showToast: (state, { payload }) => ({ message: payload, count: state.count + 1 }),
    toastDismissed: (state) => ({ ...state, message: null }),
  },
});

export const { showToast, toastDismissed } = toast.actions;
export default toast.reducer;
