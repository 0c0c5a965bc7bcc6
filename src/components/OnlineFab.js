// A list's floating button, for an action that needs the server.
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { colours, spacing } from '../constants/theme';
import { selectIsOnline } from '../store/account/selectors';
import { Fab } from './Fab';
import { OnlineOnly } from './OnlineOnly';

export function OnlineFab(fabProps) {
  const isOnline = useSelector(selectIsOnline);
  return (
    <OnlineOnly style={styles.corner}>
      <Fab style={[styles.inPlace, !isOnline && styles.disabled]} {...fabProps} />
    </OnlineOnly>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  inPlace: { position: 'relative', right: 0, bottom: 0 },
  disabled: { backgroundColor: colours.disabled },
});
