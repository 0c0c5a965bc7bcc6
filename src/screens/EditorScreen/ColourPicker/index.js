// The Colour Picker: wheel, value slider, number boxes and palette.
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../../components/Sheet';
import { SliderTrack } from '../../../components/SliderTrack';
import { colours, radii, sizes, spacing } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { hexOfHsv } from '../../../store/tools/hsv';
import { keepColour } from '../../../store/tools/palette';
import { colourChosen, hsvChanged } from '../../../store/tools/slice';
import { clamp } from '../canvas/geometry';
import { ColourFields } from './ColourFields';
import { HueDisc } from './HueDisc';
import { Palette } from './Palette';

const SMALLEST_WHEEL = 190;
// The height that the header, the slider, the boxes and two rows of swatches need.
const ROOM_FOR_THE_REST = 404;

function Comparison({ before, now, onRestore, onKeep }) {
  return (
    <View style={styles.comparison}>
      <Pressable
        role="button"
        aria-label={`Previous colour ${before}`}
        onPress={onRestore}
        style={[styles.half, { backgroundColor: before }]}
      />
      <Pressable
        role="button"
        aria-label={`Current colour ${now}`}
        accessibilityHint="Adds it to the palette"
        onPress={onKeep}
        onLongPress={onKeep}
        style={[styles.half, { backgroundColor: now }]}
      />
    </View>
  );
}

export function ColourPicker({ onChanged, onClose }) {
  const dispatch = useDispatch();
  const { colour, hsv } = useSelector((state) => state.tools);
  const [before] = useState(colour);
  const [isSliding, setIsSliding] = useState(false);
  const { width, height } = useWindowDimensions();
  const room = (useIsWide() ? sizes.sidePanel : width) - 2 * spacing.lg;
  const wheelSize = 2 * Math.floor(clamp(height - ROOM_FOR_THE_REST, SMALLEST_WHEEL, room) / 2);

  // At black every point of the wheel would be black, so it shows, and picks, the bright colours.
  const wheelValue = hsv.v === 0 && !isSliding ? 100 : hsv.v;
  const isBlack = hsv.v === 0;
  const changeHsv = useCallback((parts) => dispatch(hsvChanged(parts)), [dispatch]);
  const chooseHex = useCallback((hex) => dispatch(colourChosen(hex)), [dispatch]);
  const pick = useCallback(
    (parts) => changeHsv(isBlack ? { ...parts, v: 100 } : parts),
    [changeHsv, isBlack],
  );
  const slide = (v) => {
    setIsSliding(true);
    changeHsv({ v });
  };

  const close = () => {
    if (colour !== before) onChanged();
    onClose();
  };

  return (
    <Sheet
      visible
      title="Colour"
      dimmed={false}
      maxHeight="96%"
      onClose={close}
      headerRight={
        <Comparison
          before={before}
          now={colour}
          onRestore={() => chooseHex(before)}
          onKeep={() => dispatch(keepColour(colour))}
        />
      }
    >
      <View>
        <HueDisc size={wheelSize} hsv={{ ...hsv, v: wheelValue }} onPick={pick} />
        <View style={styles.value}>
          <LinearGradient
            colors={[0, 100].map((v) => hexOfHsv({ ...hsv, v }))}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.ramp}
          />
          <SliderTrack
            bare
            label="Value"
            valueText={`${Math.round(hsv.v)}%`}
            value={Math.round(hsv.v)}
            min={0}
            max={100}
            step={1}
            onChange={slide}
            onCommit={() => setIsSliding(false)}
          />
        </View>
        <ColourFields colour={colour} hsv={hsv} onHsv={changeHsv} onHex={chooseHex} />
      </View>
      <Palette colour={colour} onChoose={chooseHex} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    marginRight: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  half: { width: 56, height: sizes.touch },
  value: { justifyContent: 'center', marginTop: spacing.xs },
  ramp: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.rule,
  },
});
