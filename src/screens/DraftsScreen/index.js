// The grid of drafts, where a guest lands and every drawing starts.
import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { CaptionedButton } from '../../components/CaptionedButton';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useGridColumns } from '../../hooks/useGridColumns';
import { BlankSheet } from './components/BlankSheet';
import { ConflictSheet } from './components/ConflictSheet';
import { DraftCard } from './components/DraftCard';
import { OpenFile } from './components/OpenFile';
import { ShareSheet } from './components/ShareSheet';
import { SyncNotices } from './components/SyncNotices';
import { DEFAULT_BLANK, SHELVES } from './constants';
import { deletionQuestion } from './draftTexts';
import { styles } from './styles';
import { useDraftsScreen } from './useDraftsScreen';

function NoDrafts({ status, shelf, isGuest, onNew, onRetry }) {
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
  if (shelf === 'shared' && isGuest) return <SignInPrompt reason="Sign in to draw with friends" />;
  if (shelf === 'shared') {
    return (
      <EmptyState
        icon="people-outline"
        title="No shared drafts"
        hint="Invite friends with the button in the corner of a draft. Their invitations show here too."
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

function GridHeader({ drafts }) {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.chips}>
          {SHELVES.map(({ shelf, label }) => (
            <ChoiceChip
              key={shelf}
              label={label}
              selected={drafts.shelf === shelf}
              onPress={() => drafts.setShelf(shelf)}
            />
          ))}
        </View>
        {drafts.shelf === 'mine' && (
          <View style={styles.starters}>
            <CaptionedButton
              icon="resize-outline"
              label="Custom size"
              onPress={() => drafts.setIsChoosingBlank(true)}
            />
            <OpenFile onOpen={drafts.open} />
          </View>
        )}
      </View>
      <SyncNotices />
    </>
  );
}

export function DraftsScreen() {
  const drafts = useDraftsScreen();
  const { items, open, share, askToDelete, doomed } = drafts;
  const { columns, cardWidth, padding, gap } = useGridColumns();
  const startDefault = () => drafts.startBlank(DEFAULT_BLANK);

  const renderCard = useCallback(
    ({ item }) => (
      <DraftCard
        draft={item}
        width={cardWidth}
        onOpen={open}
        onShare={share}
        onDelete={askToDelete}
      />
    ),
    [cardWidth, open, share, askToDelete],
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
        ListHeaderComponent={<GridHeader drafts={drafts} />}
        ListEmptyComponent={
          <NoDrafts
            status={drafts.status}
            shelf={drafts.shelf}
            isGuest={drafts.isGuest}
            onNew={startDefault}
            onRetry={drafts.retry}
          />
        }
      />
      {items.length > 0 && <Fab label="New" onPress={startDefault} />}

      <BlankSheet
        visible={drafts.isChoosingBlank}
        onStart={drafts.startBlank}
        onClose={() => drafts.setIsChoosingBlank(false)}
      />
      {drafts.shared && <ShareSheet draft={drafts.shared} onClose={drafts.closeSharing} />}
      {drafts.disputed && (
        <ConflictSheet
          draft={drafts.disputed}
          onEdit={drafts.editDisputed}
          onClose={drafts.closeDispute}
        />
      )}
      <ConfirmDialog
        destructive
        visible={Boolean(doomed)}
        {...(doomed && deletionQuestion(doomed, drafts.doomedStatus))}
        onConfirm={drafts.confirmDelete}
        onCancel={() => askToDelete(null)}
      />
    </Screen>
  );
}
