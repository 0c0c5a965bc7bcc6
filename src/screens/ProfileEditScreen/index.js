// Edits the artist's own avatar, display name and bio.
import { checkBio, checkDisplayName } from '../../../rules/account';
import { Avatar } from '../../components/Avatar';
import { Field } from '../../components/Field';
import { FormPart } from '../../components/FormPart';
import { FormScreen } from '../../components/FormScreen';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { blameField, useForm } from '../../hooks/useForm';
import { usePhotoChoice } from '../../hooks/usePhotoChoice';
import { useEditProfileMutation } from '../../store/community/people';
import { withPreview } from '../../utils/pictures';

const AVATAR_SIDE = 72;
const CHECKS = { displayName: checkDisplayName, bio: checkBio };

export function ProfileEditScreen({ navigation, route }) {
  const { displayName, bio, avatarKey } = route.params.profile;
  const [editProfile] = useEditProfileMutation();
  const form = useForm({
    initial: { displayName, bio: bio ?? '', photo: undefined },
    checks: CHECKS,
    send: (values) => editProfile(values).unwrap().catch(blameField('displayName', 'name_taken')),
    onSent: () => navigation.goBack(),
  });
  const library = usePhotoChoice((bytes) => form.change({ photo: withPreview(bytes) }));
  const { photo } = form.values;
  const keptKey = photo === undefined ? avatarKey : null;
  return (
    <FormScreen form={form} submitLabel="Save">
      <FormPart label="Avatar">
        <Row wrap>
          <Avatar
            artist={{ displayName, avatarKey: keptKey }}
            uri={photo?.uri}
            size={AVATAR_SIDE}
          />
          <PillButton
            variant="text"
            label="Choose photo"
            loading={library.isBusy}
            onPress={library.choose}
          />
          {photo || keptKey ? (
            <PillButton
              variant="text"
              label="Remove"
              onPress={() => form.change({ photo: null })}
            />
          ) : null}
        </Row>
      </FormPart>
      <Field
        label="Display name"
        hint="Others find you by this name."
        autoCorrect={false}
        {...form.textField('displayName')}
      />
      <Field label="Bio" multiline {...form.textField('bio')} />
    </FormScreen>
  );
}
