// A scrolling area for fields. A tap works with the keyboard up, and the field in use stays in view.
import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { spacing } from '../constants/theme';

// Enough for the hint or the error below a field.
const ROOM_BELOW = spacing.xxl;

export function FieldScroll(scrollProps) {
  const scroller = useRef(null);
  const offset = useRef(0);

  function showFocusedField({ nativeEvent: { layout } }) {
    // Measuring does not answer for a field that is in some other area.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroller.current.getInnerViewRef(),
      (left, top, width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  }

  // Android and browsers do this by themselves when the area shrinks.
  const following = Platform.OS === 'ios' && {
    onLayout: showFocusedField,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...following}
      {...scrollProps}
    />
  );
}
