// Enters a challenge: the Editor opens on a draft that is set up for it, after the camera if need be.
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { enterChallenge } from '../store/community/entering';

export function useEnterChallenge() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async (challengeId) => {
    const { challenge, draftId } = await dispatch(enterChallenge(challengeId));
    // The artist may have gone elsewhere meanwhile. The draft then waits in Drafts.
    if (!navigation.isFocused()) return;
    if (draftId) navigation.navigate('Editor', { draftId });
    else navigation.navigate('Selfie', { challenge });
  };
}
