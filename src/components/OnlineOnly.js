// Disables the button inside it while offline, and answers a tap on it with a toast.
import { cloneElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/account/selectors';
import { showToast } from '../store/toast';

const OFFLINE_TOAST = "You're offline. Try again when you're back online.";

export function OnlineOnly({ style, children }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  return (
    <View style={style}>
      {isOnline ? children : cloneElement(children, { disabled: true })}
      {isOnline ? null : (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="offline-cover"
          style={StyleSheet.absoluteFill}
          onPress={() => dispatch(showToast(OFFLINE_TOAST))}
        />
      )}
    </View>
  );
}
