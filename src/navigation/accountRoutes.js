// The routes for signing in and for the account.
import { SignInScreen } from '../screens/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, options: { headerShown: false } },
];
