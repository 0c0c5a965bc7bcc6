// A password field of one of the account's forms.
import { Field } from '../../../components/Field';

export function PasswordField({ form, name, autoComplete = 'current-password', ...fieldProps }) {
  return (
    <Field
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={autoComplete}
      onSubmitEditing={form.submit}
      {...form.textField(name)}
      {...fieldProps}
    />
  );
}
