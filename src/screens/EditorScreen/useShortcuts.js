// The one key that a phone has: Android's back button closes what is open before it leaves.
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useLatest } from '../../hooks/useLatest';

export function useShortcuts(commands) {
  const latest = useLatest(commands);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const cancel = latest.current?.cancel;
      cancel?.();
      return Boolean(cancel);
    });
    return () => subscription.remove();
  }, [latest]);
}
