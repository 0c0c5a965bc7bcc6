// A slider with its name and its current value.
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colours, spacing, text } from '../constants/theme';
import { SliderTrack } from './SliderTrack';

const withUnit = (value, unit) => (/^[a-z]/i.test(unit) ? `${value} ${unit}` : `${value}${unit}`);

/**
 * `onChange` follows a drag and `onCommit` ends it; either may be left out. `inline` puts the
 * name, the track and the value on one row. `formatValue` replaces the usual value and unit.
 */
export function LabelledSlider({
  label,
  value,
  min = 0,
  max = 100,
  step = 1,
  unit = '',
  formatValue = (shown) => withUnit(shown, unit),
  help,
  inline = false,
  disabled = false,
  onChange,
  onCommit,
  style,
}) {
  const [dragged, setDragged] = useState(null);
  const [valueSeen, setValueSeen] = useState(value);
  if (value !== valueSeen) {
    setValueSeen(value);
    setDragged(null);
  }
  const shown = dragged ?? value;
  const valueText = formatValue(shown);

  const follow = (next) => {
    setDragged(next);
    onChange?.(next);
  };
  const commit = (next) => {
    setDragged(null);
    onCommit?.(next);
  };

  const track = (
    <SliderTrack
      {...{ label, valueText, min, max, step, disabled }}
      value={shown}
      onChange={follow}
      onCommit={commit}
    />
  );
  return (
    <View style={style}>
      <View style={styles.row}>
        <Text aria-hidden style={inline ? styles.inlineName : styles.name}>
          {label}
        </Text>
        {inline && <View style={styles.inlineTrack}>{track}</View>}
        <Text aria-hidden style={styles.value}>
          {valueText}
        </Text>
      </View>
      {!inline && track}
      {help ? <Text style={text.caption}>{help}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { ...text.label, flex: 1 },
  inlineName: { ...text.label, minWidth: 76 },
  inlineTrack: { flex: 1 },
  value: {
    ...text.small,
    minWidth: 48,
    textAlign: 'right',
    color: colours.muted,
    fontVariant: ['tabular-nums'],
  },
});
