// The state of the Sign-in screen, and where each way out of it leads.
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { checkEmail, checkPassword } from '../../../rules/account';
import { useAttempt } from '../../hooks/useAttempt';
import { blameField, useForm } from '../../hooks/useForm';
import { selectIsExpired, selectUser } from '../../store/account/selectors';
import { continueAsGuest, signIn } from '../../store/account/session';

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

  const waitingInPublish = () =>
    user
      ? undefined
      : navigation.getState().routes.find(({ name }) => name === 'Publish')?.params.draftId;

  const form = useForm({
    initial: { email: user?.email ?? '', password: '' },
    checks: CHECKS,
    send: (credentials) =>
      dispatch(signIn(credentials, { draftToPublish: waitingInPublish() })).catch(
        blameField('password', 'wrong_credentials'),
      ),
    onSent({ isSameUser }) {
      // An expired session may have interrupted a drawing or a form, which still waits below.
      const wasInterrupted = isSameUser && navigation.getState().routes.length > 2;
      if (wasInterrupted) navigation.goBack();
      else startAt('Feed');
    },
  });

  const { attempt } = useAttempt();
  const chooseGuest = () =>
    attempt(async () => {
      await dispatch(continueAsGuest());
      if (!user && navigation.canGoBack()) navigation.goBack();
      else startAt('Drafts');
    });

  return { form, isExpired, chooseGuest };
}
