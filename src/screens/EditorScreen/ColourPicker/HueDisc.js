// The wheel: a disc of hue and saturation inside a gap and a rim, with one handle.
import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colours, radii, shadows } from '../../../constants/theme';
import { hexOfHsv } from '../../../store/tools/hsv';
import { pickAt, placeOf, wheelPicture } from './wheel';

const RIM = 7;
const GAP = 5;
const HANDLE = 24;

/** `onPick` gets `{ h, s }`. The number boxes do the same job for keys and screen readers. */
export function HueDisc({ size, hsv, onPick }) {
  const radius = size / 2 - RIM - GAP;
  const gesture = useMemo(() => {
    const pick = ({ x, y }) => onPick(pickAt({ x: x - RIM - GAP, y: y - RIM - GAP }, radius));
    return Gesture.Pan()
      .withTestId('Colour wheel')
      .runOnJS(true)
      .minDistance(0)
      .onBegin(pick)
      .onStart(pick)
      .onUpdate(pick);
  }, [onPick, radius]);

  const disc = { width: 2 * radius, height: 2 * radius, borderRadius: radius };
  const { x, y } = placeOf(hsv, radius);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Colour wheel"
        style={[styles.rim, { width: size, height: size }]}
      >
        <View style={[styles.black, disc]}>
          <Image
            source={wheelPicture()}
            fadeDuration={0}
            style={[disc, { opacity: hsv.v / 100 }]}
          />
          <View style={[styles.handle, { left: x, top: y, backgroundColor: hexOfHsv(hsv) }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rim: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: RIM,
    borderColor: colours.wheelRim,
    backgroundColor: colours.wheelGap,
  },
  // Fading the disc over black is exactly what lowering the value does to a colour.
  black: { backgroundColor: 'black', pointerEvents: 'none' },
  handle: {
    ...shadows.floating,
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    marginLeft: -HANDLE / 2,
    marginTop: -HANDLE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colours.white,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.scrim,
  },
});
