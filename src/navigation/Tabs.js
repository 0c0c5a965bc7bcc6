// The five tabs. A guest starts on Drafts and an artist on Feed.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Icon } from '../components/Icon';
import { colours, sizes, spacing, text } from '../constants/theme';
import { selectUser } from '../store/account/selectors';
import { renderHeader } from './AppHeader';
import { renderHeaderAvatar } from './communityRoutes';
import { routes } from './routes';

const Tab = createBottomTabNavigator();

const ICON_OF_TAB = {
  Feed: 'home-outline',
  Search: 'search-outline',
  Challenges: 'trophy-outline',
  Drafts: 'brush-outline',
  Forum: 'chatbubbles-outline',
};

const tabs = Object.keys(ICON_OF_TAB).map((name) => routes.find((route) => route.name === name));

export function Tabs() {
  const { bottom } = useSafeAreaInsets();
  const isSignedIn = useSelector((state) => Boolean(selectUser(state)));

  const screenOptions = ({ route }) => ({
    header: renderHeader,
    headerRight: renderHeaderAvatar,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colours.accentText,
    tabBarInactiveTintColor: colours.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
    tabBarIcon: ({ focused }) => (
      <Icon
        name={ICON_OF_TAB[route.name]}
        filled={focused}
        colour={focused ? colours.accent : colours.muted}
      />
    ),
  });

  return (
    <Tab.Navigator
      initialRouteName={isSignedIn ? 'Feed' : 'Drafts'}
      backBehavior="initialRoute"
      screenOptions={screenOptions}
    >
      {tabs.map(({ name, component, options }) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}

const { color: _labelColour, ...labelType } = text.tab;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colours.barRule, elevation: 0 },
  // The margin gives back the tab's padding, without which "Challenges" is cut short on a small phone.
  label: { ...labelType, marginHorizontal: -spacing.xs, maxWidth: '120%' },
});
