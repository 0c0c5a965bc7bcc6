// The sixteen built-in brushes, each as its differences from the defaults in the settings table.
import { completeBrush } from '../../../rules/brush';

export const PRESETS = [
  { name: 'Round brush', kind: 'paint' },
  { name: 'Pencil', kind: 'pencil', size: 6 },
  { name: 'Charcoal', kind: 'pencil', size: 28 },
  { name: 'Ink pen', kind: 'paint', size: 12 },
  { name: 'Calligraphy', kind: 'paint', size: 30 },
  { name: 'Paintbrush', kind: 'paint', size: 40 },
  { name: 'Oil paint', kind: 'paint', size: 40 },
  { name: 'Watercolour', kind: 'paint', size: 60 },
  { name: 'Airbrush', kind: 'paint', size: 90 },
  { name: 'Spray', kind: 'paint', size: 70 },
  { name: 'Felt-tip', kind: 'felt', size: 16 },
  { name: 'Highlighter', kind: 'felt', size: 40 },
  { name: 'Smudge', kind: 'smudge', size: 40 },
  { name: 'Blur', kind: 'smudge', size: 50, smudgeMode: 'blur' },
  { name: 'Eraser', kind: 'eraser', size: 30 },
  { name: 'Soft eraser', kind: 'eraser', size: 70, hardness: 20 },
].map((preset) => Object.freeze(completeBrush(preset)));

/** The preset with that name, or undefined. */
export const presetNamed = (name) => PRESETS.find((preset) => preset.name === name);

/** The toolbar tool that holds a brush: 'brush', 'eraser' or 'smudge'. */
export const toolOfBrush = ({ kind }) => (kind === 'eraser' || kind === 'smudge' ? kind : 'brush');
