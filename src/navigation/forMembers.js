// Asks a guest to sign in, in place of a screen that needs an account. Guests so make no calls.
import { useSelector } from 'react-redux';
import { Screen } from '../components/Screen';
import { SignInPrompt } from '../components/SignInPrompt';
import { selectUser } from '../store/account/selectors';

export const forMembers = (MembersScreen, reason) =>
  function ScreenForMembers(screenProps) {
    const userId = useSelector((state) => selectUser(state)?.id);
    // The key keeps one account's typing and searches from the next.
    if (userId) return <MembersScreen key={userId} {...screenProps} />;
    return (
      <Screen scroll>
        <SignInPrompt reason={reason} />
      </Screen>
    );
  };
