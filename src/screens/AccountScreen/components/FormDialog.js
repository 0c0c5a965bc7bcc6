// A dialog that sends a form, and shows why if that fails.
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FieldNote } from '../../../components/FieldNote';

export function FormDialog({ form, children, ...dialogProps }) {
  return (
    <ConfirmDialog visible loading={form.isSending} onConfirm={form.submit} {...dialogProps}>
      {children}
      <FieldNote error={form.failure} />
    </ConfirmDialog>
  );
}
