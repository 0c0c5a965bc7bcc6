// Holds the app back until its fonts and what it stored last time have loaded.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import logo from '../../assets/logo.png';
import { colours, radii, sizes } from '../constants/theme';
import { launch } from '../store';
import { ICON_FONTS } from './Icon';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  ...ICON_FONTS,
};

// A store launches once, even when the app mounts again after a crash.
const launchedStores = new WeakSet();

export function LaunchGate({ children }) {
  const store = useStore();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [outcome, setOutcome] = useState({ isLaunched: launchedStores.has(store) });

  useEffect(() => {
    if (launchedStores.has(store)) return;
    store.dispatch(launch()).then(
      () => {
        launchedStores.add(store);
        setOutcome({ isLaunched: true });
      },
      (error) => setOutcome({ error }),
    );
  }, [store]);

  if (outcome.error) throw outcome.error;
  // A font that failed to arrive is no reason to keep anyone from their drafts.
  if (outcome.isLaunched && (hasFonts || fontError)) return children;
  return (
    <View role="progressbar" aria-label="Loading" style={styles.page}>
      <Image aria-hidden source={logo} style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.page },
  logo: { width: sizes.logo, height: sizes.logo, borderRadius: radii.logo },
});
