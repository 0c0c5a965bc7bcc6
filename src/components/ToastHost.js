// Shows the store's toast below the header, where neither keyboard nor sheet can cover it.
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { colours, motion, radii, shadows, sizes, spacing, text } from '../constants/theme';
import { useEntrance } from '../hooks/useEntrance';
import { toastDismissed } from '../store/toast';

const SHORTEST_STAY_MS = 3500;
const READING_MS_PER_CHARACTER = 60;

function Toast({ message }) {
  const dispatch = useDispatch();
  const opacity = useEntrance(motion.quick);
  useEffect(() => {
    // Browsers announce the alert role by themselves, and there this does nothing.
    AccessibilityInfo.announceForAccessibility(message);
    const stayMs = Math.max(SHORTEST_STAY_MS, message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => dispatch(toastDismissed()), stayMs);
    return () => clearTimeout(timer);
  }, [message, dispatch]);
  return (
    <Animated.View style={[styles.toast, { opacity }]}>
      <Text role="alert" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

export function ToastHost() {
  const { message, count } = useSelector((state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View style={[styles.host, { top: insets.top + sizes.header + spacing.sm }]}>
      <Toast key={count} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.floating,
    maxWidth: sizes.dialog,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colours.ink,
  },
  message: { ...text.small, color: colours.white },
});
