// The frame of a screen: the page colour, clear of notches, the home bar and the keyboard.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes, spacing } from '../constants/theme';

/**
 * `scroll` makes it a padded, centred column that scrolls, for forms and details.
 * `headerless` is for a route that hides the header.
 */
export function Screen({ scroll = false, headerless = false, style, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const margins = {
    marginTop: headerless ? insets.top : 0,
    marginBottom: isAboveTabBar ? 0 : insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerless ? 0 : insets.top + sizes.header}
      style={[styles.page, style]}
    >
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={margins}
          contentContainerStyle={[styles.column, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, margins, contentStyle]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
