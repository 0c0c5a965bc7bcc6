// Questions about the pixels of a tile.
import { TILE_SIZE } from './grid';
import { rectFromEdges } from './rects';

const wordsOf = (pixels) => new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);

function firstPainted(words, from, to, step) {
  let index = from;
  while (index !== to && words[index] === 0) index += step;
  return index;
}

export function isBlank(pixels) {
  const words = wordsOf(pixels);
  return firstPainted(words, 0, words.length, 1) === words.length;
}

// The smallest rectangle of the tile that holds all its paint, or null.
export function paintedRect(pixels) {
  const words = wordsOf(pixels);
  const first = firstPainted(words, 0, words.length, 1);
  if (first === words.length) return null;
  const top = Math.floor(first / TILE_SIZE);
  const bottom = Math.floor(firstPainted(words, words.length - 1, -1, -1) / TILE_SIZE);
  let left = first % TILE_SIZE;
  let right = left;
  for (let row = top * TILE_SIZE; row <= bottom * TILE_SIZE; row += TILE_SIZE) {
    left = firstPainted(words, row, row + left, 1) - row;
    right = firstPainted(words, row + TILE_SIZE - 1, row + right, -1) - row;
  }
  return rectFromEdges(left, top, right + 1, bottom + 1);
}

export function differs(a, b, tolerance) {
  const [wordsA, wordsB] = [wordsOf(a), wordsOf(b)];
  for (let word = 0; word < wordsA.length; word++) {
    if (wordsA[word] === wordsB[word]) continue;
    for (let byte = word * 4; byte < word * 4 + 4; byte++) {
      if (Math.abs(a[byte] - b[byte]) > tolerance) return true;
    }
  }
  return false;
}
