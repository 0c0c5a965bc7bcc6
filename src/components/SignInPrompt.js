// Stands where a guest would see something that needs an account.
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';

export function SignInPrompt({ reason }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="person-circle-outline"
      title={reason}
      hint="You can keep drawing without an account. Your drafts stay on this device."
      actionLabel="Sign in"
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
