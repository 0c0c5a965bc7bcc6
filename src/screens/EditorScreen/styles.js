// The Editor's frame, in its upright, wide and sideways forms.
import { StyleSheet } from 'react-native';
import { colours, radii, spacing, text } from '../../constants/theme';

const rule = (side) => ({ [`border${side}Width`]: 1, [`border${side}Color`]: colours.barRule });

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.card },
  middle: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  sideColumn: { width: 188, ...rule('Right') },
  sideControls: { flexGrow: 1, justifyContent: 'space-between' },
  sideButtons: { gap: spacing.sm, padding: spacing.sm },
  layersBeside: { width: 340 },
  layersBelow: { height: '52%', maxHeight: 440 },
  dock: rule('Top'),
  wideDock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wideSettings: { flex: 1, maxWidth: 520 },
  wideTools: { width: 400 },
  tip: {
    ...text.label,
    flexShrink: 1,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.md,
    color: colours.white,
    backgroundColor: colours.ink,
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});
