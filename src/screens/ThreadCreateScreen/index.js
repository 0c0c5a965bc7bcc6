// Starts a forum thread.
import { checkPostBody, checkThreadTitle } from '../../../rules/forum';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { useForm } from '../../hooks/useForm';
import { useCreateThreadMutation } from '../../store/community/forum';

const CHECKS = { title: checkThreadTitle, body: checkPostBody };

export function ThreadCreateScreen({ navigation }) {
  const [createThread] = useCreateThreadMutation();
  const form = useForm({
    initial: { title: '', body: '' },
    checks: CHECKS,
    send: (values, id) => createThread({ ...values, id }).unwrap(),
    onSent: ({ id }) => navigation.replace('Thread', { threadId: id }),
  });
  return (
    <FormScreen form={form} submitLabel="Post thread">
      <Field label="Title" {...form.textField('title')} />
      <Field label="Message" multiline rows={8} {...form.textField('body')} />
    </FormScreen>
  );
}
