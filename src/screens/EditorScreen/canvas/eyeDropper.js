// One pointer with the eye dropper in hand: a loupe follows it, and lifting takes the colour.
import { pickColour, sampleColour } from '../../../store/editor';
import { LOUPE } from '../constants';
import { tick } from '../haptics';
import { drawEasel } from './drawEasel';
import { clamp } from './geometry';
import { drawLoupe } from './overlays';
import { toCanvas } from './viewport';

const RADIUS = LOUPE.size / 2;

/** Above the finger, or beside it where there is no room above. */
function loupePlace({ x, y }, stage) {
  const hasRoomAbove = y - LOUPE.lift >= RADIUS;
  const aside = hasRoomAbove ? 0 : LOUPE.lift * (x > stage.width / 2 ? -1 : 1);
  return {
    x: clamp(x + aside, RADIUS, stage.width - RADIUS),
    y: Math.max(y - LOUPE.lift, RADIUS),
  };
}

/** The centre of the paper's nearest pixel. */
function pixelUnder(pointer, { view, stage: { paper } }) {
  const { x, y } = toCanvas(view, pointer);
  return {
    x: clamp(Math.floor(x), 0, paper.width - 1) + 0.5,
    y: clamp(Math.floor(y), 0, paper.height - 1) + 0.5,
  };
}

/** `onLoupe` gets `{ x, y, hex }` whenever the loupe changes, and null when it goes. */
export function startPicking({ dispatch }, camera, pointer, { easel, onLoupe, onPicked }) {
  let pixel;
  let loupe = null;

  async function follow(to) {
    const sampled = (pixel = pixelUnder(to, camera));
    loupe = { hex: loupe?.hex, ...loupePlace(to, camera.stage) };
    onLoupe(loupe);
    const { hex } = await dispatch(sampleColour(sampled));
    if (!loupe || pixel !== sampled || hex === loupe.hex) return;
    loupe = { ...loupe, hex };
    onLoupe(loupe);
  }

  function hide() {
    loupe = null;
    onLoupe(null);
  }

  follow(pointer);
  return {
    move: (pointers) => follow(pointers[pointers.length - 1]),
    cancel: hide,
    async end() {
      hide();
      const { hex } = await dispatch(pickColour(pixel));
      if (!hex) return;
      tick();
      onPicked();
    },
    draw(canvas) {
      const { x, y } = loupe;
      const scale = clamp(camera.view.scale * LOUPE.magnification, 1, LOUPE.largestPixel);
      const view = { x: x - pixel.x * scale, y: y - pixel.y * scale, scale };
      const lens = { x: x - RADIUS, y: y - RADIUS, width: LOUPE.size, height: LOUPE.size };
      drawLoupe(canvas, lens, loupe.hex, () => drawEasel(canvas, easel, view, camera.stage, lens));
    },
  };
}
