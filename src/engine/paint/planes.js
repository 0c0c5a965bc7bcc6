// Scratch arrays with one entry for each pixel of a tile. They are reused, as new memory is slow to touch.
import { TILE_SIZE } from '../tiles/grid';

export const PLANE_LENGTH = TILE_SIZE * TILE_SIZE;
/** The pixels of a tile that the layer does not have. They are never written to. */
export const CLEAR = new Int32Array(PLANE_LENGTH);
const MOST_SPARE_OF_A_TYPE = 48;

const spares = new Map([Uint8Array, Uint16Array, Int32Array].map((Type) => [Type, []]));

export const blankPlane = (Type) => spares.get(Type).pop()?.fill(0) ?? new Type(PLANE_LENGTH);

/** A plane that still holds whatever was last in it. */
export const scratchPlane = (Type) => spares.get(Type).pop() ?? new Type(PLANE_LENGTH);

export function copyOfPlane(plane) {
  const copy = scratchPlane(plane.constructor);
  copy.set(plane);
  return copy;
}

export function releasePlane(plane) {
  const spare = spares.get(plane.constructor);
  if (spare.length < MOST_SPARE_OF_A_TYPE) spare.push(plane);
}
