// The account: sign out, change the password, or delete everything.
import { Text } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Fact } from '../../components/Fact';
import { LinkRow } from '../../components/LinkRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Screen } from '../../components/Screen';
import { text } from '../../constants/theme';
import { DeletionQuestion } from './components/DeletionQuestion';
import { PasswordQuestion } from './components/PasswordQuestion';
import { useAccountScreen } from './useAccountScreen';

const unsyncedText = (count) =>
  `${count} ${count === 1 ? 'draft is' : 'drafts are'} not synced yet`;

export function AccountScreen() {
  const { user, unsyncedCount, question, ask, signOut, leave } = useAccountScreen();
  const close = () => ask(null);
  const isSynced = unsyncedCount === 0;
  return (
    <Screen scroll>
      <OfflineBanner />
      <Card>
        <Text style={text.title}>{user.displayName}</Text>
        <Fact icon="mail-outline" label={user.email} />
        <Fact
          icon={isSynced ? 'cloud-done-outline' : 'phone-portrait-outline'}
          label={isSynced ? 'All drafts are synced' : unsyncedText(unsyncedCount)}
        />
      </Card>
      <OnlineOnly>
        <LinkRow icon="key-outline" title="Change password" onPress={() => ask('password')} />
      </OnlineOnly>
      <LinkRow
        icon="log-out-outline"
        title="Sign out"
        onPress={isSynced ? signOut : () => ask('sign-out')}
      />
      <OnlineOnly>
        <LinkRow icon="trash-outline" title="Delete account" onPress={() => ask('deletion')} />
      </OnlineOnly>

      {question === 'password' && <PasswordQuestion onClose={close} />}
      {question === 'deletion' && <DeletionQuestion onDeleted={leave} onClose={close} />}
      <ConfirmDialog
        visible={question === 'sign-out'}
        title="Sign out?"
        message={`${unsyncedText(unsyncedCount)}. Nothing is lost: sign in again on this device to carry on.`}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={close}
      />
    </Screen>
  );
}
