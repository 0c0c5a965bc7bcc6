// The picture of a tracing or inspiration challenge.
import { FormPart } from '../../../components/FormPart';
import { LinkRow } from '../../../components/LinkRow';
import { Picture } from '../../../components/Picture';
import { PillButton } from '../../../components/PillButton';
import { usePhotoChoice } from '../../../hooks/usePhotoChoice';
import { withPreview } from '../../../utils/pictures';
import { styles } from '../styles';

export function PhotoField({ photo, error, onChange }) {
  const { choose, isBusy } = usePhotoChoice((bytes) => onChange(withPreview(bytes)));
  return (
    <FormPart label="Image" hint="Everyone who is signed in can see it." error={error}>
      {photo ? <Picture uri={photo.uri} label="The chosen image" style={styles.chosen} /> : null}
      <LinkRow
        icon="image-outline"
        title={photo ? 'Choose another image' : 'Choose an image'}
        disabled={isBusy}
        onPress={choose}
      />
      {photo ? (
        <PillButton variant="text" label="Remove the image" onPress={() => onChange(null)} />
      ) : null}
    </FormPart>
  );
}
