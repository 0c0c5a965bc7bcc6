// A server list that loads as it scrolls, with pull to refresh and its empty and failed states.
import { useState } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { sizes, spacing } from '../constants/theme';
import { selectIsOnline } from '../store/account/selectors';
import { columnStyle } from './Column';
import { Pending } from './Pending';
import { PillButton } from './PillButton';

// An iPhone's keyboard has no key that closes it. A browser would close its own at any scroll.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'on-drag', default: 'none' });

const keyOf = (item) => item.id;

function Footer({ list: { items, error, isFetching, hasMore, loadMore } }) {
  if (!items || !hasMore) return null;
  if (isFetching) return <ActivityIndicator aria-label="Loading more" style={styles.footer} />;
  const label = error ? 'Try again' : 'Show more';
  return <PillButton variant="text" label={label} onPress={() => loadMore()} />;
}

/** `list` comes from useRemoteList. `onRefresh` reloads whatever else the screen shows. */
export function PagedList({ list, header, empty, contentStyle, onRefresh, ...listProps }) {
  const isOnline = useSelector(selectIsOnline);
  const [isPulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await Promise.all([list.refresh(), onRefresh?.()]);
    setPulled(false);
  }

  const mayLoadMore = isOnline && list.hasMore && !list.isFetching && !list.error;
  return (
    <FlatList
      data={list.items}
      keyExtractor={keyOf}
      refreshing={isPulled}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={[styles.column, contentStyle]}
      ListHeaderComponent={header}
      ListEmptyComponent={list.items ? empty : <Pending remote={list} />}
      ListFooterComponent={isOnline && list.hasMore ? <Footer list={list} /> : null}
      onRefresh={refresh}
      onEndReached={() => mayLoadMore && list.loadMore()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...columnStyle, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { minHeight: sizes.touch },
});
