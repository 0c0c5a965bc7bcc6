// Stands in for server data that is not here: on its way, out of reach, refused or gone.
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { spacing } from '../constants/theme';
import { selectIsOnline } from '../store/account/selectors';
import { EmptyState } from './EmptyState';

/** `remote` comes from a useRemote hook or useThunkResult. `name` says what a record was. */
export function Pending({ remote: { record, error, refresh }, name, needsServer = true }) {
  const isOnline = useSelector(selectIsOnline);
  if (record === null) {
    return <EmptyState icon="eye-off-outline" title={`This ${name} is no longer available`} />;
  }
  if (needsServer && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not saved on this device"
        hint="It will load when you're back online."
      />
    );
  }
  if (!error) return <ActivityIndicator aria-label="Loading content" style={styles.spinner} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={error.message}
      actionLabel="Try again"
      onAction={() => refresh()}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
