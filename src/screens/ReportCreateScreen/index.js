// Reports a drawing, a thread or a post to the moderators.
import { Text } from 'react-native';
import { useDispatch } from 'react-redux';
import { checkReportReason } from '../../../rules/forum';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { text } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useReportMutation } from '../../store/community/forum';
import { showToast } from '../../store/toast';

const CHECKS = { reason: checkReportReason };

export function ReportCreateScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const dispatch = useDispatch();
  const [report] = useReportMutation();
  const form = useForm({
    initial: { reason: '' },
    checks: CHECKS,
    send: ({ reason }, id) => report({ id, targetType, targetId, reason }).unwrap(),
    onSent() {
      dispatch(showToast('Report sent'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Send report">
      <Text style={text.body}>
        A moderator will look at this {targetType}. Its author is not told who reported it.
      </Text>
      <Field label="Reason" hint="Optional" multiline {...form.textField('reason')} />
    </FormScreen>
  );
}
