// Closes the topmost sheet or dialog with Android's back button.
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useLatest } from './useLatest';

export function useModalKeys(_layerRef, onClose) {
  const close = useLatest(onClose);
  // The newest listener is asked first, so each layer subscribes only once.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close.current();
      return true;
    });
    return () => subscription.remove();
  }, [close]);
}
