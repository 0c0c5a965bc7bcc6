// Shows every layer that an invitation would share, hidden ones and photos included, and asks.
import { useCallback } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Pending } from '../../../components/Pending';
import { Picture } from '../../../components/Picture';
import { Row } from '../../../components/Row';
import { colours, sizes, text } from '../../../constants/theme';
import { useAttempt } from '../../../hooks/useAttempt';
import { useThunkResult } from '../../../hooks/useThunkResult';
import { inviteFriend, previewLayers } from '../../../store/account/sharing';

const PREVIEW_PIXELS = 128;

function LayerRow({ name, uri, visible, isReference }) {
  const marks = [!visible && 'Hidden', isReference && 'Reference photo'].filter(Boolean);
  return (
    <Row>
      <Picture uri={uri} style={styles.picture} />
      <View style={styles.words}>
        <Text numberOfLines={1} style={text.label}>
          {name}
        </Text>
        {marks.length > 0 && <Text style={styles.marks}>{marks.join(', ')}</Text>}
      </View>
    </Row>
  );
}

export function InviteQuestion({ draftId, friend, onClose }) {
  const dispatch = useDispatch();
  const preview = useCallback(() => previewLayers(draftId, PREVIEW_PIXELS), [draftId]);
  const { result, ...progress } = useThunkResult(preview);
  const { attempt, isBusy } = useAttempt();

  const invite = () =>
    attempt(async () => {
      await dispatch(inviteFriend(draftId, { userId: friend.id, stamp: result.stamp }));
      onClose();
    });

  return (
    <ConfirmDialog
      visible
      title={`Share with ${friend.displayName}?`}
      message="They will see and can change every layer, hidden ones and photos too."
      confirmLabel="Share"
      loading={isBusy || !result}
      onConfirm={invite}
      onCancel={onClose}
    >
      {result?.layers.map((layer) => <LayerRow key={layer.id} {...layer} />) ?? (
        <Pending remote={progress} needsServer={false} />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  picture: { width: sizes.fab, height: sizes.fab },
  words: { flex: 1 },
  marks: { ...text.small, color: colours.warning },
});
