// The phone's own slider.
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { colours, sizes } from '../constants/theme';

/** `bare` shows only the thumb, for a track that the caller draws behind it. */
export function SliderTrack({
  label,
  valueText,
  value,
  min,
  max,
  step,
  disabled,
  bare = false,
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
      minimumTrackTintColor={bare ? 'transparent' : colours.accent}
      maximumTrackTintColor={bare ? 'transparent' : colours.disabled}
      thumbTintColor={bare ? colours.white : colours.accent}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { height: sizes.touch } });
