// The state of the Sign-in screen, and where each way out of it leads.
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { checkEmail, checkPassword } from '../../../rules/account';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { selectIsExpired, selectUser } from '../../store/account/selectors';
import { continueAsGuest, signIn } from '../../store/account/session';
import { showToast } from '../../store/toast';

const CHECKS = {
  email: checkEmail,
  // The server says whether it wants a password: the stand-in takes an email alone.
  password: (typed) => (typed === '' ? { value: undefined } : checkPassword(typed)),
};

export function useSignIn() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const isExpired = useSelector(selectIsExpired);

  const startAt = (screen) => navigation.reset({ routes: [{ name: 'Tabs', params: { screen } }] });

  async function send(credentials) {
    const { isSameUser } = await dispatch(signIn(credentials));
    // An expired session may have interrupted a drawing or a form, which still waits below.
    const wasInterrupted = isSameUser && navigation.getState().routes.length > 2;
    if (wasInterrupted) navigation.goBack();
    else startAt('Feed');
  }

  async function chooseGuest() {
    try {
      await dispatch(continueAsGuest());
    } catch (error) {
      dispatch(showToast(error.message));
      return;
    }
    if (!user && navigation.canGoBack()) navigation.goBack();
    else startAt('Drafts');
  }

  const form = useCheckedForm({
    checks: CHECKS,
    initial: { email: user?.email ?? '' },
    fieldOfCode: { wrong_credentials: 'password' },
    send,
  });
  return { form, isExpired, chooseGuest };
}
