// Says that a screen shows what was saved, because the server cannot be reached.
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colours, sizes, spacing, text } from '../constants/theme';
import { selectIsOnline } from '../store/account/selectors';
import { Icon } from './Icon';

export function OfflineBanner() {
  if (useSelector(selectIsOnline)) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={sizes.smallIcon} colour={colours.warning} />
      <Text style={styles.label}>Offline</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colours.warningTint,
  },
  label: { ...text.label, color: colours.warning },
});
