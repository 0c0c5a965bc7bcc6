// Deletes the account, after asking for its password.
import { useDispatch } from 'react-redux';
import { checkPassword } from '../../../../rules/account';
import { blameField, useForm } from '../../../hooks/useForm';
import { deleteAccount } from '../../../store/account/session';
import { showToast } from '../../../store/toast';
import { FormDialog } from './FormDialog';
import { PasswordField } from './PasswordField';

export function DeletionQuestion({ onDeleted, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    initial: { password: '' },
    checks: { password: checkPassword },
    async send({ password }) {
      await dispatch(deleteAccount(password)).catch(blameField('password', 'wrong_password'));
      dispatch(showToast('Your account was deleted'));
      onDeleted();
    },
    onSent: onClose,
  });
  return (
    <FormDialog
      destructive
      form={form}
      title="Delete your account?"
      message="Your drawings, posts, brushes and drafts go for good, on this device too. Collaborators keep a copy of what you shared."
      confirmLabel="Delete"
      onCancel={onClose}
    >
      <PasswordField form={form} name="password" label="Password" />
    </FormDialog>
  );
}
