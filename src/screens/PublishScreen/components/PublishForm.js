// The preview, the fields and the progress of a publication.
import { StyleSheet, Text, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { DrawingFields } from '../../../components/DrawingFields';
import { FormScreen } from '../../../components/FormScreen';
import { Picture } from '../../../components/Picture';
import { colours, spacing, text } from '../../../constants/theme';
import { counted } from '../../../utils/wording';
import { usePublishForm } from '../usePublishForm';

function Preview({ preview: { uri, showsReference, leftOutCount } }) {
  const leftOut = `, without ${counted(leftOutCount, 'hidden or reference layer')}`;
  return (
    <View style={styles.stack}>
      <Picture uri={uri} label="Preview of what is published" style={styles.picture} />
      <Text style={text.caption}>This is what goes out{leftOutCount > 0 ? leftOut : ''}.</Text>
      {showsReference ? (
        <Text style={styles.warning}>
          A reference photo is part of this picture. You can leave it out in Layers.
        </Text>
      ) : null}
    </View>
  );
}

function Progress({ progress: { label, share } }) {
  return (
    <View style={styles.stack}>
      <Text style={text.caption}>{label}</Text>
      <View style={styles.track}>
        <ProgressBar progress={share} aria-label={label} />
      </View>
    </View>
  );
}

export function PublishForm(formOptions) {
  const { form, progress } = usePublishForm(formOptions);
  return (
    <FormScreen
      form={form}
      submitLabel="Publish"
      status={progress && <Progress progress={progress} />}
    >
      <Preview preview={formOptions.preview} />
      <DrawingFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  picture: { height: 240 },
  warning: { ...text.label, color: colours.warning },
  track: { height: spacing.xs },
});
