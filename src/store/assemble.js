// Builds a Redux store from parts, each of which may bring reducers and middleware.
import { configureStore } from '@reduxjs/toolkit';
import library from './library';
import { quietUnderPen } from './quietUnderPen';
import toast from './toast';

export function assembleStore(parts) {
  return configureStore({
    reducer: Object.assign({ library, toast }, ...parts.map((part) => part.reducers)),
    middleware: (defaults) =>
      defaults({
        // Each store keeps here what cannot live in its state, such as pixels and timers.
        thunk: { extraArgument: {} },
        // These checks would walk a hundred undo steps of tile maps on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(parts.flatMap((part) => part.middleware ?? [])),
    enhancers: (defaults) => defaults().prepend(quietUnderPen),
    devTools: false,
  });
}
