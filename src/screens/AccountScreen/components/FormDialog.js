// A dialog that sends a form, and shows why if that fails.
import { Text } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { text } from '../../../constants/theme';

export function FormDialog({ form, children, ...dialogProps }) {
  return (
    <ConfirmDialog visible loading={form.isSending} onConfirm={form.submit} {...dialogProps}>
      {children}
      {form.failure ? (
        <Text role="alert" style={text.error}>
          {form.failure}
        </Text>
      ) : null}
    </ConfirmDialog>
  );
}
