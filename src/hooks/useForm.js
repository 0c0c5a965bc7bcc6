// A form's values, checked by the rules that the server uses too. A failed send keeps them all.
import { useEffect, useRef, useState } from 'react';
import { checkForm } from '../../rules/text';
import { newId } from '../utils/newId';
import { useLatest } from './useLatest';

/**
 * `checks` maps each field to its rule. `send(values, id)` gets the cleaned values, and an id that
 * stays the same while they do, so that sending again makes one record. `onSent(answer)` runs once
 * the form no longer counts as unsaved, so it may leave the screen.
 */
export function useForm({ initial, checks, send, onSent }) {
  const [blank] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [isSending, setSending] = useState(false);
  const [sent, setSent] = useState(null);
  const lastTry = useRef(null);

  const latestOnSent = useLatest(onSent);
  useEffect(() => {
    if (sent) latestOnSent.current(sent.answer);
  }, [sent, latestOnSent]);

  function change(fields) {
    setValues((before) => ({ ...before, ...fields }));
    setErrors((before) =>
      Object.fromEntries(Object.entries(before).filter(([name]) => !(name in fields))),
    );
  }

  async function submit() {
    if (lastTry.current?.isRunning) return;
    const checked = checkForm(checks, values);
    setErrors(checked.errors ?? {});
    setFailure(null);
    if (checked.errors) return;

    const id = lastTry.current?.values === values ? lastTry.current.id : newId();
    lastTry.current = { values, id, isRunning: true };
    setSending(true);
    try {
      setSent({ values, answer: await send({ ...values, ...checked.values }, id) });
      lastTry.current = null;
    } catch ({ message, details }) {
      lastTry.current.isRunning = false;
      if (details?.field in values) setErrors({ [details.field]: message });
      else setFailure(message);
    } finally {
      setSending(false);
    }
  }

  const isChanged = Object.keys(blank).some((name) => values[name] !== blank[name]);
  return {
    values,
    errors,
    failure,
    isSending,
    isUnsaved: isChanged && sent?.values !== values,
    change,
    submit,
    clear: () => setValues(blank),
    textField: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (typed) => change({ [name]: typed }),
    }),
  };
}

/** For a `send` to throw, when the message belongs beside one field. */
export const fieldError = (field, message) =>
  Object.assign(new Error(message), { details: { field } });

/** A `catch` handler that puts the message of the server's error `code` beside `field`. */
export const blameField = (field, code) => (error) => {
  throw error.code === code ? fieldError(field, error.message) : error;
};
