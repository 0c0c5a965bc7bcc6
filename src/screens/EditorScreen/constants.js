// Measures and names that the Editor's parts share.

export const LOUPE = {
  size: 120,
  border: 6,
  colourBand: 8,
  lift: 96,
  magnification: 6,
  largestPixel: 12,
};

export const PAINT_TOOLS = [
  { tool: 'brush', label: 'Brush', icon: 'brush-outline' },
  { tool: 'eraser', label: 'Eraser', icon: 'eraser' },
  { tool: 'smudge', label: 'Smudge', icon: 'finger-print' },
];
