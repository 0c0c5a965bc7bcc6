// The root of the app: its providers, and the wait for fonts and stored state.
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Coverable } from './src/components/Coverable';
import { CrashScreen } from './src/components/CrashScreen';
import { LaunchGate } from './src/components/LaunchGate';
import { ThemedPaper } from './src/components/ThemedPaper';
import { ToastHost } from './src/components/ToastHost';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStore } from './src/store';

export function AppProviders({ store, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ThemedPaper>
            <Coverable>{children}</Coverable>
          </ThemedPaper>
          <ToastHost />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default function App({ store: givenStore }) {
  const [store] = useState(() => givenStore ?? createStore());
  return (
    <AppProviders store={store}>
      <StatusBar style="dark" />
      <CrashScreen>
        <LaunchGate>
          <AppNavigator />
        </LaunchGate>
      </CrashScreen>
    </AppProviders>
  );
}

// Android mirrors an app for a right-to-left system language. This one is in English, and the colour
// wheel's handle would move against the finger.
const styles = StyleSheet.create({
  root: { flex: 1, ...Platform.select({ android: { direction: 'ltr' } }) },
});
