// A ref to the newest value, for listeners that must not subscribe again on each render.
import { useLayoutEffect, useRef } from 'react';

export function useLatest(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
