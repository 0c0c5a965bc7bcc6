// Edits a published drawing's title, tags, visibility and challenge link.
import { Text } from 'react-native';
import { DRAWING_CHECKS, DrawingFields } from '../../components/DrawingFields';
import { FormScreen } from '../../components/FormScreen';
import { text } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useEditDrawingMutation } from '../../store/community/drawings';

export function DrawingEditScreen({ navigation, route }) {
  const { id, title, tags, visibility, challenge, finishChallengeId } = route.params.drawing;
  const [editDrawing] = useEditDrawingMutation();
  const form = useForm({
    initial: { title, tags: tags.join(' '), visibility, challenge },
    checks: DRAWING_CHECKS,
    send: ({ challenge: linked, ...fields }) =>
      editDrawing({ ...fields, id, challengeId: linked?.id ?? null }).unwrap(),
    onSent: () => navigation.goBack(),
  });
  const closesChallenge = finishChallengeId && form.values.visibility !== 'public';
  const warning = closesChallenge ? (
    <Text style={text.error}>This closes the drawing's finish challenge for good.</Text>
  ) : null;
  return (
    <FormScreen form={form} submitLabel="Save" status={warning}>
      <DrawingFields form={form} />
    </FormScreen>
  );
}
