// The state and actions of the Account screen.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt';
import { selectUnsyncedCount, selectUser } from '../../store/account/selectors';
import { continueAsGuest } from '../../store/account/session';

export function useAccountScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // Read once, as the screen outlives the account by a moment.
  const [user] = useState(useSelector(selectUser));
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [question, ask] = useState(null);
  const { attempt } = useAttempt();

  const leave = () => navigation.reset({ routes: [{ name: 'SignIn' }] });
  const signOut = () => attempt(() => dispatch(continueAsGuest()).then(leave));

  return { user, unsyncedCount, question, ask, signOut, leave };
}
