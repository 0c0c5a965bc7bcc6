// A pill whose press is one call to the server: busy meanwhile, disabled offline, a toast on failure.
import { useAttempt } from '../hooks/useAttempt';
import { OnlineOnly } from './OnlineOnly';
import { PillButton } from './PillButton';

export function ServerButton({ onPress, style, ...buttonProps }) {
  const { attempt, isBusy } = useAttempt();
  return (
    <OnlineOnly style={style}>
      <PillButton loading={isBusy} onPress={() => attempt(onPress)} {...buttonProps} />
    </OnlineOnly>
  );
}
