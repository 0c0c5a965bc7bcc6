// A panel over the screen: it rises from the bottom of an upright phone, else enters from the side.
import { Animated, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, motion, radii, shadows, sizes, spacing, text } from '../constants/theme';
import { useEntrance } from '../hooks/useEntrance';
import { useIsWide } from '../hooks/useIsWide';
import { FieldScroll } from './FieldScroll';
import { onTapOutside, Overlay } from './Overlay';
import { RoundButton } from './RoundButton';

function Panel({
  title,
  onClose,
  headerRight,
  footer,
  dimmed = true,
  scroll = true,
  height,
  maxHeight = '90%',
  children,
}) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const entrance = useEntrance(motion.normal);
  const offset = entrance.interpolate({ inputRange: [0, 1], outputRange: [sizes.sidePanel, 0] });
  const placement = isWide
    ? [styles.side, { paddingTop: insets.top, paddingRight: insets.right }]
    : [styles.bottom, { height, maxHeight }];
  const transform = [isWide ? { translateX: offset } : { translateY: offset }];

  return (
    <View style={isWide ? styles.sideFrame : [styles.bottomFrame, { paddingTop: insets.top }]}>
      {dimmed && <Animated.View style={[styles.scrim, { opacity: entrance }]} />}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={onTapOutside(onClose)}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.panel, placement, { paddingBottom: insets.bottom, transform }]}>
        <View style={styles.header}>
          <RoundButton icon="close" label="Close" onPress={onClose} />
          <Text role="heading" aria-level={2} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {headerRight}
        </View>
        {scroll ? (
          <FieldScroll contentContainerStyle={styles.padded}>{children}</FieldScroll>
        ) : (
          <View style={styles.bare}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </View>
  );
}

/**
 * `dimmed={false}` leaves what is behind it in plain view. Children are padded and scroll, unless
 * `scroll={false}`. `footer` stays in view below them. `height` and `maxHeight` shape the bottom
 * sheet only.
 */
export function Sheet({ visible, ...panelProps }) {
  if (!visible) return null;
  return (
    <Overlay role="dialog" label={panelProps.title} onClose={panelProps.onClose}>
      <Panel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottomFrame: { flex: 1, justifyContent: 'flex-end' },
  sideFrame: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  panel: { ...shadows.floating, backgroundColor: colours.card, borderTopLeftRadius: radii.lg },
  bottom: { borderTopRightRadius: radii.lg },
  side: { width: sizes.sidePanel, boxSizing: 'content-box', borderBottomLeftRadius: radii.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.barRule,
  },
  title: { ...text.title, flex: 1 },
  padded: { gap: spacing.md, padding: spacing.lg },
  bare: { flexGrow: 1, flexShrink: 1 },
  footer: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colours.barRule,
  },
});
