// Takes the sliders' place while the transform box is up.
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { spacing } from '../../../constants/theme';
import { cancelTransform, confirmTransform, transformChanged } from '../../../store/editor';
import { styles as shared } from '../styles';
import { mirrored, turnedOneStep } from './handles';

export function TransformReadout() {
  const readout = useSelector(
    ({ editor: { transform } }) =>
      transform && `${Math.round(transform.degrees)}° · ${Math.round(transform.scale * 100)}%`,
  );
  return <Text style={shared.tip}>{readout}</Text>;
}

export function TransformBar() {
  const dispatch = useDispatch();
  const change = (fieldsOf) => () =>
    dispatch((_, getState) => dispatch(transformChanged(fieldsOf(getState().editor.transform))));
  return (
    <View style={styles.bar}>
      <CaptionedButton
        icon="close"
        label="Cancel transform"
        caption="Cancel"
        onPress={() => dispatch(cancelTransform())}
      />
      <CaptionedButton
        icon="flip-horizontal"
        label="Mirror horizontally"
        caption="Mirror ↔︎"
        onPress={change((transform) => mirrored(transform, 'mirrorX'))}
      />
      <CaptionedButton
        icon="flip-vertical"
        label="Mirror vertically"
        caption="Mirror ↕︎"
        onPress={change((transform) => mirrored(transform, 'mirrorY'))}
      />
      <CaptionedButton icon="rotate-right" label="Rotate 45°" onPress={change(turnedOneStep)} />
      <CaptionedButton
        primary
        icon="checkmark"
        label="Confirm transform"
        caption="Confirm"
        onPress={() => dispatch(confirmTransform())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 11,
  },
});
