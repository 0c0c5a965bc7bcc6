// Decides what fingers, pens and mice mean: a stroke, a pinch, a tap or a resting palm.
// It knows no platform and no clock. A pointer is
// { id, type: 'touch' | 'pen' | 'mouse', x, y, timeMs, pressure, tiltX, tiltY, pans }.
import { degreesTowards, distance, midpoint } from './geometry';

const TAP_SLOP = 10;
const TAP_MS = 400;
// The first finger of a pinch lands a little early, and may slide before the second arrives.
const PINCH_LEAD = { restingTravel: 24, ms: 300, travel: 150 };
// A pen in range reports all the time, so a touch this soon after is the hand that holds it.
const PEN_IN_RANGE_MS = 250;

const couldBePinch = (stroke, timeMs) =>
  stroke.travel < PINCH_LEAD.restingTravel ||
  (timeMs - stroke.startMs < PINCH_LEAD.ms && stroke.travel < PINCH_LEAD.travel);

function pinchBetween([a, b = a], [c, d = c]) {
  const spread = distance(a, b);
  return {
    from: midpoint(a, b),
    to: midpoint(c, d),
    scale: spread > 0 ? distance(c, d) / spread : 1,
    degrees: degreesTowards(c, d) - degreesTowards(a, b),
  };
}

/**
 * `on` receives strokeStart(pointer), strokeMove(pointers), strokeEnd(), strokeCancel(),
 * pinchStart({ centre, fingers }), pinchMove({ from, to, scale, degrees }) measured since the last
 * pinchStart, tap(fingerCount) and hover(pointer | null), and answers fingerPaints().
 */
export function createPointerMachine(on) {
  // Only pointers that mean something are held; a palm's events find no entry and are dropped.
  const held = new Map();
  let stroke = null;
  let pinch = null;
  let penHoverMs = -Infinity;

  const leadingPair = () => [...held.values()].slice(0, 2);

  function anchorPinch() {
    pinch.anchors = leadingPair();
    pinch.fingers = Math.max(pinch.fingers, held.size);
    const [a, b = a] = pinch.anchors;
    on.pinchStart({ centre: midpoint(a, b), fingers: pinch.fingers });
  }

  function startPinch(startMs, moved) {
    pinch = { startMs, moved, fingers: 0, landings: new Map(held) };
    anchorPinch();
  }

  function startStroke(pointer) {
    stroke = { type: pointer.type, startMs: pointer.timeMs, travel: 0 };
    on.strokeStart(pointer);
  }

  function forget() {
    held.clear();
    stroke = null;
    pinch = null;
  }

  function fingerDown(pointer) {
    if (stroke && (stroke.type !== 'touch' || !couldBePinch(stroke, pointer.timeMs))) return;
    held.set(pointer.id, pointer);
    if (stroke) {
      const { startMs, travel } = stroke;
      stroke = null;
      on.strokeCancel();
      startPinch(startMs, travel > TAP_SLOP);
    } else if (pinch) {
      pinch.landings.set(pointer.id, pointer);
      anchorPinch();
    } else if (pointer.timeMs - penHoverMs < PEN_IN_RANGE_MS) {
      startPinch(pointer.timeMs, false);
      pinch.needsTwo = true;
    } else if (on.fingerPaints()) {
      startStroke(pointer);
    } else {
      startPinch(pointer.timeMs, false);
    }
  }

  function penOrMouseDown(pointer) {
    if (stroke && stroke.type !== 'touch') return;
    // Whatever was already on the glass is the artist's hand.
    if (stroke) on.strokeCancel();
    forget();
    held.set(pointer.id, pointer);
    if (pointer.pans) startPinch(pointer.timeMs, true);
    else startStroke(pointer);
  }

  function movePinch(pointer) {
    pinch.moved ||= distance(pinch.landings.get(pointer.id), pointer) > TAP_SLOP;
    if (pinch.moved && !(pinch.needsTwo && held.size < 2)) {
      on.pinchMove(pinchBetween(pinch.anchors, leadingPair()));
    }
  }

  function leavePinch(id, timeMs) {
    held.delete(id);
    if (held.size > 0) return anchorPinch();
    const { moved, isSpoilt, fingers, startMs } = pinch;
    forget();
    if (!moved && !isSpoilt && fingers > 1 && timeMs - startMs < TAP_MS) on.tap(fingers);
  }

  function cancel(id) {
    if (!held.has(id)) return;
    if (pinch) {
      pinch.isSpoilt = true;
      return leavePinch(id);
    }
    // The system cancels a finger when it finds it to be a palm. A pen is never one.
    const finish = stroke.type === 'touch' ? on.strokeCancel : on.strokeEnd;
    forget();
    finish();
  }

  return {
    down(pointer) {
      on.hover(null);
      // The same pointer twice means that its lifting was never reported.
      cancel(pointer.id);
      if (pointer.type === 'touch') fingerDown(pointer);
      else penOrMouseDown(pointer);
    },

    /** Takes one pointer's positions since its last event, oldest first. */
    move(pointers) {
      const latest = pointers[pointers.length - 1];
      let previous = held.get(latest.id);
      if (!previous) return;
      held.set(latest.id, latest);
      if (pinch) return movePinch(latest);
      for (const pointer of pointers) {
        stroke.travel += distance(previous, pointer);
        previous = pointer;
      }
      on.strokeMove(pointers);
    },

    up(pointer) {
      const last = held.get(pointer.id);
      if (!last) return;
      if (pinch) return leavePinch(pointer.id, pointer.timeMs);
      // A lifting pen reports no pressure, so its last stretch keeps the one before.
      const { x, y, timeMs } = pointer;
      if (distance(last, pointer) > 0) on.strokeMove([{ ...last, x, y, timeMs }]);
      forget();
      on.strokeEnd();
    },

    hover(pointer) {
      if (pointer?.type === 'pen') penHoverMs = pointer.timeMs;
      if (!stroke) on.hover(pointer);
    },

    cancel,
    cancelAll: () => [...held.keys()].forEach(cancel),
  };
}
