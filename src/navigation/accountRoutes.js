// The routes for signing in and for the account.
import { AccountScreen } from '../screens/AccountScreen';
import { SignInScreen } from '../screens/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, options: { headerShown: false } },
  { name: 'Account', component: AccountScreen },
];
