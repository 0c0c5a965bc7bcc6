// A small form: values, the rules that check them, and a submit that puts each error beside its field.
import { useRef, useState } from 'react';
import { checkForm } from '../../rules/text';

/**
 * `checks` maps fields to their rules. `fieldOfCode` names the field that a server's error code
 * is about. Any other failure becomes `errors.form`.
 */
export function useCheckedForm({ checks, initial, fieldOfCode = {}, send }) {
  const blank = Object.fromEntries(Object.keys(checks).map((field) => [field, '']));
  const [values, setValues] = useState({ ...blank, ...initial });
  const [errors, setErrors] = useState({});
  const [isSending, setIsSending] = useState(false);
  const inFlight = useRef(false);

  async function submit() {
    if (inFlight.current) return;
    const checked = checkForm(checks, values);
    setErrors(checked.errors ?? {});
    if (checked.errors) return;
    inFlight.current = true;
    setIsSending(true);
    try {
      await send(checked.values);
      setValues(blank);
    } catch (error) {
      const field = fieldOfCode[error.code] ?? error.details?.field;
      setErrors({ [field in checks ? field : 'form']: error.message });
    } finally {
      inFlight.current = false;
      setIsSending(false);
    }
  }

  const fieldProps = (field) => ({
    value: values[field],
    error: errors[field],
    onChangeText(text) {
      setValues((before) => ({ ...before, [field]: text }));
      setErrors((before) => ({ ...before, [field]: undefined, form: undefined }));
    },
  });

  return { fieldProps, formError: errors.form, isSending, submit };
}
