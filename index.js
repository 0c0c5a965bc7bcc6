// The app's entry on a phone.
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
