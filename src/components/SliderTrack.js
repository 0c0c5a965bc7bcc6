// The phone's own slider.
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { colours, sizes } from '../constants/theme';

export function SliderTrack({
  label,
  valueText,
  value,
  min,
  max,
  step,
  disabled,
  onChange,
  onCommit,
}) {
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={disabled}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colours.accent}
      maximumTrackTintColor={colours.disabled}
      thumbTintColor={colours.accent}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { height: sizes.touch } });
