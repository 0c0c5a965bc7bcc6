// The stack of screens, with the tabs at its foot.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GuestWorkQuestion } from '../components/GuestWorkQuestion';
import { colours, fonts } from '../constants/theme';
import { renderHeader } from './AppHeader';
import { routes } from './routes';
import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';
import { useSignInGate } from './useSignInGate';

const Stack = createNativeStackNavigator();

const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colours.accentText,
    background: colours.page,
    card: colours.card,
    text: colours.ink,
    border: colours.barRule,
    notification: colours.accentText,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.semibold),
    heavy: face(fonts.heavy),
  },
};

// The browser's history keeps page titles, and the names of private work do not belong there.
const documentTitle = { enabled: false };

const stackRoutes = routes.filter((route) => !route.tab);

export function AppNavigator() {
  const navigationRef = useNavigationContainerRef();
  useBrowserBack(navigationRef);
  const firstRoute = useSignInGate(navigationRef);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={documentTitle}>
      <Stack.Navigator initialRouteName={firstRoute} screenOptions={{ header: renderHeader }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {stackRoutes.map(({ name, ...screenProps }) => (
          <Stack.Screen key={name} name={name} {...screenProps} />
        ))}
      </Stack.Navigator>
      <GuestWorkQuestion />
    </NavigationContainer>
  );
}
