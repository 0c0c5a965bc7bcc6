// Sample strokes for the brush list: painted one at a time after the panel shows, and then kept.
import { useEffect, useState } from 'react';
import { colours } from '../../../constants/theme';
import { renderBrushPreview } from '../../../engine';
import { getGraphics } from '../../../utils/graphics';

export const PREVIEW = { width: 300, height: 100 };
const MOST_KEPT = 80;
const COLOUR_OF_KIND = { paint: colours.selectedText, felt: colours.accent };

const kept = new Map();
const waiting = new Set();
let timer = null;

function paintNext() {
  const [job] = waiting;
  waiting.delete(job);
  timer = waiting.size > 0 ? setTimeout(paintNext) : null;
  job?.();
}

function paint(key) {
  const brush = JSON.parse(key);
  const colour = COLOUR_OF_KIND[brush.kind] ?? colours.ink;
  if (kept.size >= MOST_KEPT) kept.delete(kept.keys().next().value);
  kept.set(key, { uri: renderBrushPreview(getGraphics(), { brush, colour, ...PREVIEW }) });
  return kept.get(key);
}

/** An image source, or undefined until the stroke's turn has come. */
export function useBrushPreview(brush) {
  const key = JSON.stringify(brush);
  const [painted, setPainted] = useState();
  useEffect(() => {
    if (kept.has(key)) return undefined;
    const job = () => setPainted(paint(key));
    waiting.add(job);
    timer ??= setTimeout(paintNext);
    return () => waiting.delete(job);
  }, [key]);
  return kept.get(key) ?? painted;
}
