// Keeps the keyboard's focus inside the topmost sheet or dialog, and closes it with Escape.
import { useEffect } from 'react';
import { useLatest } from './useLatest';

const TAB_STOPS = ':is(button, input, textarea, a[href], [tabindex="0"]):not(:disabled)';

// The `close` ref of each open layer, topmost last.
const openLayers = [];

/** Tells whether there was one to close. */
export function closeTopLayer() {
  const close = openLayers.at(-1);
  close?.current();
  return Boolean(close);
}

function wrapFocus(layer, event) {
  const stops = [...layer.querySelectorAll(TAB_STOPS)];
  if (event.shiftKey) stops.reverse();
  const focused = document.activeElement;
  if (focused === stops.at(-1) || focused === layer || !layer.contains(focused)) {
    event.preventDefault();
    stops[0]?.focus();
  }
}

export function useModalKeys(layerRef, onClose) {
  const close = useLatest(onClose);
  useEffect(() => {
    const layer = layerRef.current;
    const opener = document.activeElement;
    const handleKey = (event) => {
      if (openLayers.at(-1) !== close) return;
      if (event.key === 'Escape') close.current();
      if (event.key === 'Tab') wrapFocus(layer, event);
    };
    openLayers.push(close);
    layer.tabIndex = -1;
    if (!layer.contains(opener)) layer.focus({ preventScroll: true });
    // Text fields stop their key events from bubbling, hence the capture phase.
    document.addEventListener('keydown', handleKey, true);
    return () => {
      document.removeEventListener('keydown', handleKey, true);
      openLayers.splice(openLayers.indexOf(close), 1);
      opener?.focus({ preventScroll: true });
    };
  }, [layerRef, close]);
}
