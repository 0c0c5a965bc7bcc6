// Back, the zoom read-out that fits the canvas when pressed, and the menu.
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';
import { LiveText } from './LiveText';

export const TopBar = memo(function TopBar({ zoomRef, onBack, onFit, onMenu }) {
  return (
    <View style={styles.bar}>
      <RoundButton icon="chevron-back" label="Back" onPress={onBack} />
      <View>
        <Pressable
          role="button"
          aria-label="Fit canvas"
          onPress={onFit}
          style={({ pressed }) => [styles.fitButton, pressed && styles.pressed]}
        />
        <View testID="zoom" style={styles.readout}>
          <Icon name="scan-outline" size={sizes.smallIcon} />
          <LiveText ref={zoomRef} style={styles.zoom} />
        </View>
      </View>
      <RoundButton icon="ellipsis-horizontal" label="Menu" onPress={onMenu} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colours.barRule,
  },
  fitButton: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touch,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    pointerEvents: 'none',
  },
  pressed: { backgroundColor: colours.rule },
  zoom: { ...text.label, width: 48, fontVariant: ['tabular-nums'] },
});
