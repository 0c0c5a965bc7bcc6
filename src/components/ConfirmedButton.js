// A ServerButton that asks first.
import { useState } from 'react';
import { useAttempt } from '../hooks/useAttempt';
import { ConfirmDialog } from './ConfirmDialog';
import { ServerButton } from './ServerButton';

/** `question` holds the dialog's `title`, `message` and `confirmLabel`. */
export function ConfirmedButton({ question, onConfirm, ...buttonProps }) {
  const [isAsking, setAsking] = useState(false);
  const { attempt, isBusy } = useAttempt();

  function confirm() {
    setAsking(false);
    attempt(onConfirm);
  }

  return (
    <>
      <ServerButton
        variant="secondary"
        loading={isBusy}
        onPress={() => setAsking(true)}
        {...buttonProps}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        confirmLabel={buttonProps.label}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
        {...question}
      />
    </>
  );
}
