// Lets the artist settle a draft that has changed here and can no longer simply be uploaded.
import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { OnlineOnly } from '../../../components/OnlineOnly';
import { Picture } from '../../../components/Picture';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { text } from '../../../constants/theme';
import { useAttempt } from '../../../hooks/useAttempt';
import { selectDraftSync } from '../../../store/account/selectors';
import { settleConflict } from '../../../store/account/sharing';
import { useDraftThumbnail } from '../useDraftThumbnail';
import { TwoVersions } from './TwoVersions';

const PICTURE_SIDE = 160;

const WORDS = {
  revision: () => ['Two versions', 'This draft was changed both here and somewhere else.'],
  deleted: () => ['Deleted elsewhere', 'This draft was deleted, but you have changed it here.'],
  unshared: () => [
    'No longer shared',
    'This draft is no longer shared with you, but you have changed it here.',
  ],
  locked: ({ holderName }) => [
    `${holderName} is editing`,
    `Your changes are safe here, and will sync when ${holderName} has finished. Or you can keep them as a draft of your own.`,
  ],
};

function OwnCopyChoice({ draft, cause, isBusy, settle }) {
  const uri = useDraftThumbnail(draft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const choice = cause === 'locked' ? 'other' : 'gone';
  const keepButton = (
    <PillButton label="Keep as my own copy" loading={isBusy} onPress={() => settle(choice, true)} />
  );
  return (
    <>
      <Picture uri={uri} label="This device" style={styles.picture} />
      {cause === 'locked' ? <OnlineOnly>{keepButton}</OnlineOnly> : keepButton}
      <PillButton
        variant={isDiscarding ? 'danger' : 'secondary'}
        label={isDiscarding ? 'Yes, discard them for good' : 'Discard my changes'}
        disabled={isBusy}
        onPress={() => (isDiscarding ? settle(choice, false) : setIsDiscarding(true))}
      />
    </>
  );
}

export function ConflictSheet({ draft, onEdit, onClose }) {
  const dispatch = useDispatch();
  const conflict = useSelector((state) => selectDraftSync(state, draft.id).conflict);
  const { attempt, isBusy } = useAttempt();

  useEffect(() => {
    if (!conflict) onClose();
  }, [conflict, onClose]);
  if (!conflict) return null;

  const settle = (choice, keepsBoth) =>
    attempt(() => dispatch(settleConflict(draft.id, { choice, keepsBoth, shown: conflict })));
  const [title, explanation] = WORDS[conflict.cause](conflict);

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text style={text.body}>{explanation}</Text>
      {conflict.cause === 'revision' ? (
        <TwoVersions draft={draft} conflict={conflict} isBusy={isBusy} settle={settle} />
      ) : (
        <OwnCopyChoice draft={draft} cause={conflict.cause} isBusy={isBusy} settle={settle} />
      )}
      <PillButton
        variant="text"
        label="Open mine and decide later"
        disabled={isBusy}
        onPress={onEdit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: PICTURE_SIDE, height: PICTURE_SIDE },
});
