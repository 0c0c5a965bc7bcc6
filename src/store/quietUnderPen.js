// Keeps the store's subscribers waiting while a stroke is painted, so that a save, an upload or a
// lost connection renders nothing under the pen. The state itself is always current.
import { isPenDown, whenPenIsUp } from '../utils/penActivity';

function subscribeQuietly(store, listener) {
  let isSubscribed = true;
  let isOwed = false;

  async function tellAfterStroke() {
    isOwed = true;
    await whenPenIsUp();
    isOwed = false;
    if (isSubscribed) listener();
  }

  const unsubscribe = store.subscribe(() => {
    if (!isPenDown()) listener();
    else if (!isOwed) tellAfterStroke();
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export const quietUnderPen =
  (createStore) =>
  (...settings) => {
    const store = createStore(...settings);
    return { ...store, subscribe: (listener) => subscribeQuietly(store, listener) };
  };
