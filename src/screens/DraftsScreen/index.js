// The grid of drafts, where a guest lands and every drawing starts.
import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { Screen } from '../../components/Screen';
import { useGridColumns } from '../../hooks/useGridColumns';
import { BlankSheet } from './components/BlankSheet';
import { DraftCard } from './components/DraftCard';
import { OpenFile } from './components/OpenFile';
import { DEFAULT_BLANK } from './constants';
import { draftTitle } from './draftTexts';
import { styles } from './styles';
import { useDraftsScreen } from './useDraftsScreen';

function NoDrafts({ status, onNew, onRetry }) {
  if (status === 'loading') {
    return <ActivityIndicator aria-label="Loading drafts" style={styles.loading} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your drafts could not be read"
        hint="This device's storage did not answer. Nothing was changed."
        actionLabel="Try again"
        onAction={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon="brush-outline"
      title="Start your first drawing"
      hint="It is saved here as you draw."
      actionLabel="New"
      onAction={onNew}
    />
  );
}

export function DraftsScreen() {
  const drafts = useDraftsScreen();
  const { items, open, askToDelete, doomed } = drafts;
  const { columns, cardWidth, padding, gap } = useGridColumns();
  const startDefault = () => drafts.startBlank(DEFAULT_BLANK);

  const renderCard = useCallback(
    ({ item }) => <DraftCard draft={item} width={cardWidth} onOpen={open} onDelete={askToDelete} />,
    [cardWidth, open, askToDelete],
  );

  return (
    <Screen>
      <FlatList
        key={columns}
        data={items}
        numColumns={columns}
        renderItem={renderCard}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        columnWrapperStyle={{ gap }}
        contentContainerStyle={[styles.grid, { paddingHorizontal: padding, gap }]}
        ListHeaderComponent={
          <View style={styles.starters}>
            <ChoiceChip
              icon="resize-outline"
              label="Custom size"
              onPress={() => drafts.setIsChoosingBlank(true)}
            />
            <OpenFile onOpen={open} />
          </View>
        }
        ListEmptyComponent={
          <NoDrafts status={drafts.status} onNew={startDefault} onRetry={drafts.retry} />
        }
      />
      {items.length > 0 && <Fab label="New" onPress={startDefault} />}

      <BlankSheet
        visible={drafts.isChoosingBlank}
        onStart={drafts.startBlank}
        onClose={() => drafts.setIsChoosingBlank(false)}
      />
      <ConfirmDialog
        destructive
        visible={Boolean(doomed)}
        title="Delete this draft?"
        message={doomed && `“${draftTitle(doomed)}” will be gone for good.`}
        confirmLabel="Delete"
        onConfirm={drafts.confirmDelete}
        onCancel={() => askToDelete(null)}
      />
    </Screen>
  );
}
