// Lifts a sheet or a dialog above the app for as long as its screen is the one in front.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useRef, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useKeyboardLift } from '../hooks/useKeyboardLift';
import { useModalKeys } from '../hooks/useModalKeys';
import { Coverable, useCover } from './Coverable';

/** A tap beside a sheet or a dialog puts the keyboard away first, so that nothing typed is lost. */
export const onTapOutside = (onClose) => () =>
  Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

function useIsInFront(navigation) {
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function ModalLayer({ role, label, onClose, children }) {
  const layerRef = useRef(null);
  useModalKeys(layerRef, onClose);
  const cover = useCover();
  const lift = useKeyboardLift();
  return (
    <Coverable
      ref={layerRef}
      cover={cover}
      role={role}
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[styles.layer, { marginBottom: lift }]}
    >
      {children}
    </Coverable>
  );
}

// A portal and not React Native's Modal: iOS presents only one Modal at a time, and a Modal would
// cover toasts and sit outside the gesture root.
export function Overlay(layerProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!useIsInFront(navigation)) return null;
  return (
    <Portal>
      <NavigationContext.Provider value={navigation}>
        <NavigationRouteContext.Provider value={route}>
          <ModalLayer {...layerProps} />
        </NavigationRouteContext.Provider>
      </NavigationContext.Provider>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { overflow: 'hidden', outlineWidth: 0 } });
