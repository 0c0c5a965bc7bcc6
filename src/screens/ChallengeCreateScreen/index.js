// Starts a challenge of any type.
import { TYPES_WITH_IMAGE } from '../../../rules/challenge';
import { ChoiceField } from '../../components/ChoiceField';
import { Field } from '../../components/Field';
import { FormPart } from '../../components/FormPart';
import { FormScreen } from '../../components/FormScreen';
import { CHALLENGE_LOOKS } from '../../constants/community';
import { BaseField } from './components/BaseField';
import { DayPicker } from './components/DayPicker';
import { PhotoField } from './components/PhotoField';
import { useChallengeForm } from './useChallengeForm';

export function ChallengeCreateScreen({ navigation, route }) {
  const form = useChallengeForm({
    type: route.params?.type ?? 'free',
    onSent: ({ id }) => navigation.replace('ChallengeDetail', { challengeId: id }),
  });
  const { values, errors, change } = form;
  return (
    <FormScreen form={form} submitLabel="Create challenge">
      <ChoiceField
        label="Type"
        looks={CHALLENGE_LOOKS}
        value={values.type}
        onChange={(type) => change({ type })}
      />
      <Field label="Title" {...form.textField('title')} />
      <Field label="Prompt" hint="Optional" multiline {...form.textField('prompt')} />
      {TYPES_WITH_IMAGE.includes(values.type) ? (
        <PhotoField
          photo={values.photo}
          error={errors.photo}
          onChange={(photo) => change({ photo })}
        />
      ) : null}
      {values.type === 'finish' ? (
        <BaseField base={values.base} error={errors.base} onChange={(base) => change({ base })} />
      ) : null}
      <FormPart label="End date" hint="It closes at the end of this day." error={errors.endsAt}>
        <DayPicker label="End date" day={values.endsAt} onChange={(endsAt) => change({ endsAt })} />
      </FormPart>
    </FormScreen>
  );
}
