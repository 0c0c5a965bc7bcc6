// Changes the password.
import { useDispatch } from 'react-redux';
import { checkPassword, PASSWORD_LENGTH } from '../../../../rules/account';
import { blameField, useForm } from '../../../hooks/useForm';
import { changePassword } from '../../../store/account/session';
import { showToast } from '../../../store/toast';
import { FormDialog } from './FormDialog';
import { PasswordField } from './PasswordField';

export function PasswordQuestion({ onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    initial: { password: '', newPassword: '' },
    checks: { password: checkPassword, newPassword: checkPassword },
    send: (passwords) =>
      dispatch(changePassword(passwords)).catch(blameField('password', 'wrong_password')),
    onSent() {
      dispatch(showToast('Password changed'));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Change password"
      message="Your other devices will ask you to sign in again."
      confirmLabel="Change"
      onCancel={onClose}
    >
      <PasswordField form={form} name="password" label="Current password" />
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        hint={`${PASSWORD_LENGTH.min} characters or more`}
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
