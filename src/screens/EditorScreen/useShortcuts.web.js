// The Editor's keys in a browser.
import { useEffect } from 'react';
import { useLatest } from '../../hooks/useLatest';
import { isTyping, listen } from './canvas/domEvents';

const WITH_CONTROL = { z: 'undo', y: 'redo', s: 'save', 0: 'fit', '=': 'zoomIn', '-': 'zoomOut' };
const ALONE = {
  b: 'brush',
  e: 'eraser',
  s: 'smudge',
  i: 'eyeDropper',
  v: 'transform',
  l: 'layers',
  '[': 'smaller',
  ']': 'larger',
  0: 'fit',
  '=': 'zoomIn',
  '+': 'zoomIn',
  '-': 'zoomOut',
  enter: 'confirm',
  escape: 'cancel',
};

function commandOf(event) {
  // On a keyboard without Latin letters, a shortcut goes by the key's place.
  const isForeignLetter = /^Key/.test(event.code) && /^[^ -~]$/.test(event.key);
  const key = (isForeignLetter ? event.code.slice(3) : event.key).toLowerCase();
  // AltGr, which types brackets in many layouts, arrives as Ctrl with Alt.
  if (event.metaKey || (event.ctrlKey && !event.altKey)) {
    return key === 'z' && event.shiftKey ? 'redo' : WITH_CONTROL[key];
  }
  const pressesButton = key === 'enter' && event.target !== document.body;
  return pressesButton ? undefined : ALONE[key];
}

/** `commands` maps the names above to functions. Null turns the keys off. */
export function useShortcuts(commands) {
  const latest = useLatest(commands);
  useEffect(
    () =>
      listen(window, {
        keydown(event) {
          if (isTyping(event) || event.target.closest?.('[aria-modal]')) return;
          const command = latest.current?.[commandOf(event)];
          if (!command) return;
          event.preventDefault();
          command();
        },
      }),
    [latest],
  );
}
