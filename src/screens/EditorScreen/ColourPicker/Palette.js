// A row of everyday colours, and the artist's own palette, which long presses add to and take from.
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import tinycolor from 'tinycolor2';
import { MAX_PALETTE_COLOURS } from '../../../../rules/colour';
import { Icon } from '../../../components/Icon';
import { selectionProps } from '../../../components/selectionProps';
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';
import { keepColour, removeColour } from '../../../store/tools/palette';
import { tick } from '../haptics';

const BASICS = ['#000000', '#ffffff', '#e03131', '#fcc419', '#2f9e44', '#1971c2', '#8b5a2b'];
const COLUMNS = BASICS.length;

function Cell({ hex, icon, longPressLabel, onLongPress, ...pressableProps }) {
  const longPress = () => {
    tick();
    onLongPress();
  };
  return (
    <Pressable
      role="button"
      style={styles.cell}
      onLongPress={longPress}
      accessibilityActions={[{ name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={longPress}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.swatch,
            hex ? { backgroundColor: hex } : styles.empty,
            pressed && styles.pressed,
          ]}
        >
          {icon && (
            <Icon name={icon} colour={hex && tinycolor(hex).isDark() ? colours.white : undefined} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const Swatch = memo(function Swatch({ hex, group, isCurrent, onChoose }) {
  const dispatch = useDispatch();
  const isKept = group === 'Palette';
  return (
    <Cell
      hex={hex}
      icon={isCurrent ? 'checkmark' : null}
      aria-label={`${group} colour ${hex}`}
      onPress={() => onChoose(hex)}
      longPressLabel={isKept ? 'Remove from palette' : 'Add to palette'}
      onLongPress={() => dispatch(isKept ? removeColour(hex) : keepColour(hex))}
      {...selectionProps(isCurrent)}
    />
  );
});

export function Palette({ colour, onChoose }) {
  const dispatch = useDispatch();
  const palette = useSelector((state) => state.library.palette);
  const keep = () => dispatch(keepColour(colour));
  const swatches = (group, hexes) =>
    hexes.map((hex) => (
      <Swatch key={hex} isCurrent={hex === colour} {...{ hex, group, onChoose }} />
    ));
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>{swatches('Basic', BASICS)}</View>
      <View style={styles.heading}>
        <Text role="heading" aria-level={3} style={text.label}>
          Palette
        </Text>
        <Text style={text.caption}>
          {palette.length} of {MAX_PALETTE_COLOURS} · hold a colour to remove it
        </Text>
      </View>
      <View style={styles.grid}>
        <Cell
          icon="add"
          aria-label="Add to palette"
          longPressLabel="Add to palette"
          onPress={keep}
          onLongPress={keep}
        />
        {swatches('Palette', palette)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { width: `${Math.floor(10000 / COLUMNS) / 100}%`, height: sizes.touch, padding: 2 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.pressed,
  },
  empty: { borderStyle: 'dashed', borderColor: colours.fieldBorder },
  pressed: { transform: [{ scale: 0.9 }] },
});
