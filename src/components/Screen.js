// The frame of a screen: the page colour, clear of notches, the home bar and the keyboard.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes } from '../constants/theme';
import { useKeyboardLift } from '../hooks/useKeyboardLift';
import { Column } from './Column';

/**
 * `scroll` makes it a padded, centred column that scrolls, for forms and details.
 * `headerless` is for a route that hides the header.
 */
export function Screen({ scroll = false, headerless = false, style, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const lift = useKeyboardLift();
  const margins = {
    paddingTop: headerless ? insets.top : 0,
    paddingBottom: isAboveTabBar ? Math.max(0, lift - sizes.tabBar) : insets.bottom + lift,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID="screen" style={[styles.page, margins, style]}>
      {scroll ? (
        <Column contentStyle={contentStyle}>{children}</Column>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
});
