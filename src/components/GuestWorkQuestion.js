// Asks, once after signing in, whether to move what a guest made into the account.
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../hooks/useAttempt';
import { leaveGuestWork, takeGuestWork } from '../store/account/guestWork';
import { selectGuestWork } from '../store/account/selectors';
import { counted } from '../utils/wording';
import { ConfirmDialog } from './ConfirmDialog';

function describe({ draftCount, hasLibrary }) {
  const drafts = draftCount > 0 && counted(draftCount, 'draft');
  return [drafts, hasLibrary && 'saved brushes or colours'].filter(Boolean).join(' and ');
}

export function GuestWorkQuestion() {
  const dispatch = useDispatch();
  const work = useSelector(selectGuestWork);
  const { attempt, isBusy } = useAttempt();
  const navigation = useNavigation();
  if (!work) return null;

  async function move() {
    await dispatch(takeGuestWork());
    if (work.draftToPublish) navigation.navigate('Publish', { draftId: work.draftToPublish });
  }

  return (
    <ConfirmDialog
      visible
      title="Bring your guest work along?"
      message={`This device has ${describe(work)} made as a guest. What you move into your account syncs. What you leave shows again when you sign out.`}
      confirmLabel="Move"
      cancelLabel="Leave it"
      loading={isBusy}
      onConfirm={() => attempt(move)}
      onCancel={() => dispatch(leaveGuestWork())}
    />
  );
}
