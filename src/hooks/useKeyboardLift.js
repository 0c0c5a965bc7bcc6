// How far the keyboard reaches above the bottom safe area. Neither phone makes room for it by itself.
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';
const [SHOWN, HIDDEN] = IS_IOS
  ? ['keyboardWillShow', 'keyboardWillHide']
  : ['keyboardDidShow', 'keyboardDidHide'];

// KeyboardAvoidingView would miss a keyboard that is up already, and has to be told the height of
// whatever stands above its parent. A browser resizes the page instead, and sends no events.
export function useKeyboardLift() {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOWN, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(HIDDEN, () => setHeight(0)),
      // On iOS a keyboard counts as up until it has slid away, so its going may have been missed.
      ...(IS_IOS ? [Keyboard.addListener('keyboardDidHide', () => setHeight(0))] : []),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS measures the keyboard from the screen's edge, and Android from the navigation bar.
  return Math.max(0, IS_IOS ? height - bottom : height);
}
