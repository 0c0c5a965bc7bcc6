// A sheet in which one item of a server list is chosen.
import { StyleSheet, View } from 'react-native';
import { colours } from '../constants/theme';
import { Sheet } from './Sheet';

export function ListSheet({ children, ...sheetProps }) {
  return (
    <Sheet scroll={false} height="70%" {...sheetProps}>
      <View style={styles.page}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colours.page } });
