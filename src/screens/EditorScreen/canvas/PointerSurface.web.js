// Feeds a pointer machine from the browser's pointer events, with every coalesced position.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTyping, listen } from './domEvents';

const MIDDLE_BUTTON = 1;
const RIGHT_BUTTON = 2;
const WHEEL_LINE_PX = 32;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const ZOOM_PER_WHEEL_PX = { wheel: 0.002, pinch: 0.01 };
const LARGEST_WHEEL_STEP = 0.4;

function connect(node, machine, onWheelZoom) {
  let spaceHeld = false;

  function toPointer(event, box = node.getBoundingClientRect()) {
    const isPen = event.pointerType === 'pen';
    return {
      id: event.pointerId,
      type: event.pointerType || 'mouse',
      x: event.clientX - box.left,
      y: event.clientY - box.top,
      timeMs: event.timeStamp,
      pressure: isPen && event.pressure > 0 ? event.pressure : null,
      tiltX: event.tiltX,
      tiltY: event.tiltY,
    };
  }

  function holdSpace(event) {
    if (event.code !== 'Space' || isTyping(event)) return;
    spaceHeld = event.type === 'keydown';
    node.style.cursor = spaceHeld ? 'grab' : '';
  }

  const stopPointers = listen(node, {
    pointerdown(event) {
      if (event.button === RIGHT_BUTTON) return;
      // Otherwise Space would press whichever button was used last.
      document.activeElement?.blur();
      node.setPointerCapture(event.pointerId);
      machine.down({ ...toPointer(event), pans: spaceHeld || event.button === MIDDLE_BUTTON });
    },
    pointermove(event) {
      if (event.buttons === 0 && event.pointerType !== 'touch') {
        return machine.hover(toPointer(event));
      }
      const box = node.getBoundingClientRect();
      // Browsers offer the in-between positions on secure pages only.
      const steps = event.getCoalescedEvents?.() ?? [];
      machine.move((steps.length > 0 ? steps : [event]).map((step) => toPointer(step, box)));
    },
    pointerup: (event) => machine.up(toPointer(event)),
    pointercancel: (event) => machine.cancel(event.pointerId),
    lostpointercapture: (event) => machine.cancel(event.pointerId),
    pointerleave: () => machine.hover(null),
    contextmenu: (event) => event.preventDefault(),
    // Stops text selection, and Safari's magnifier under a resting finger or pen.
    mousedown: (event) => event.preventDefault(),
    touchstart: (event) => event.preventDefault(),
    wheel(event) {
      if (!onWheelZoom) return;
      event.preventDefault();
      const pixels = event.deltaY * (event.deltaMode === 0 ? 1 : WHEEL_LINE_PX);
      const step = Math.abs(pixels) * ZOOM_PER_WHEEL_PX[event.ctrlKey ? 'pinch' : 'wheel'];
      const factor = Math.exp(-Math.sign(pixels) * Math.min(step, LARGEST_WHEEL_STEP));
      onWheelZoom(factor, toPointer(event));
    },
  });
  const stopKeys = listen(window, {
    keydown: holdSpace,
    keyup: holdSpace,
    blur: () => holdSpace({ code: 'Space', target: node }),
  });
  return () => {
    stopPointers();
    stopKeys();
  };
}

export function PointerSurface({ machine, label, style, onWheelZoom, children }) {
  const node = useRef(null);
  useEffect(() => connect(node.current, machine, onWheelZoom), [machine, onWheelZoom]);
  return (
    <View ref={node} role="img" aria-label={label} style={[styles.surface, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
});
