// The choices that the Drafts screen offers, and how it shows a sync state.
import { DEFAULT_CANVAS_SIDE } from '../../../rules/canvas';
import { colours } from '../../constants/theme';

export const DEFAULT_BLANK = {
  width: DEFAULT_CANVAS_SIDE,
  height: DEFAULT_CANVAS_SIDE,
  paper: '#ffffff',
};

export const SIZE_CHOICES = [
  { label: 'Small', width: 1024, height: 1024 },
  { label: 'Square', width: DEFAULT_CANVAS_SIDE, height: DEFAULT_CANVAS_SIDE },
  { label: 'Large', width: 4096, height: 4096 },
  { label: 'Portrait', width: 1536, height: 2048 },
  { label: 'Landscape', width: 2048, height: 1536 },
  { label: 'A4', width: 2480, height: 3508 },
];

export const PAPER_CHOICES = [
  { label: 'White', hex: DEFAULT_BLANK.paper },
  { label: 'Cream', hex: '#f6eedc' },
  { label: 'Tan', hex: '#c9ad86' },
  { label: 'Grey', hex: '#9a9a9a' },
  { label: 'Black', hex: '#000000' },
];

export const SYNC_ICONS = {
  local: { name: 'phone-portrait-outline', colour: colours.muted },
  syncing: { name: 'sync-outline', colour: colours.selectedText },
  synced: { name: 'cloud-done-outline', colour: colours.success },
  conflict: { name: 'warning', colour: colours.danger },
};

export const SHELVES = [
  { shelf: 'mine', label: 'Mine' },
  { shelf: 'shared', label: 'Shared' },
];

/** How often the screen asks the server for news while in view. Each look lists every draft. */
export const lookIntervalMs = (draftCount) => Math.max(10000, 200 * draftCount);
