// Asks before a screen is left with something typed that has not been sent.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

export function LeaveQuestion({ isUnsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isUnsaved, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null}
      title="Discard what you entered?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setLeaving(null)}
    />
  );
}
