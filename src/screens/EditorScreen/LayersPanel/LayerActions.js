// The selected layer's opacity, blend mode and everyday actions, at the foot of the panel.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { LabelledSlider } from '../../../components/LabelledSlider';
import { colours, spacing } from '../../../constants/theme';
import {
  deleteLayer,
  duplicateLayer,
  mergeDown,
  previewLayer,
  setLayer,
} from '../../../store/editor';
import { blendModeLabel } from './wording';

export function LayerActions({ layer, page, onPage }) {
  const dispatch = useDispatch();
  const [question, setQuestion] = useState(null);
  const { id, opacity, blendMode, alphaLock, clipped } = layer;
  const set = (properties) => dispatch(setLayer({ id, ...properties }));
  const turnTo = (name) => () => onPage(page === name ? 'list' : name);

  async function merge(confirmed) {
    setQuestion(null);
    const outcome = await dispatch(mergeDown({ confirmed }));
    if (outcome?.question) setQuestion(outcome.question);
  }

  return (
    <View style={styles.frame}>
      <LabelledSlider
        key={id}
        inline
        label="Opacity"
        unit="%"
        value={opacity}
        style={styles.opacity}
        onChange={(next) => dispatch(previewLayer({ id, opacity: next }))}
        onCommit={(next) => set({ opacity: next })}
      />
      <View style={styles.row}>
        <CaptionedButton
          icon="color-filter-outline"
          label={`Blend mode: ${blendModeLabel(blendMode)}`}
          caption="Blend"
          active={page === 'blend'}
          onPress={turnTo('blend')}
        />
        <CaptionedButton
          icon="checkerboard"
          label="Alpha lock"
          caption="Alpha"
          active={alphaLock}
          onPress={() => set({ alphaLock: !alphaLock })}
        />
        <CaptionedButton
          icon="arrow-down-left"
          label="Clip to layer below"
          caption="Clip"
          active={clipped}
          onPress={() => set({ clipped: !clipped })}
        />
        <CaptionedButton
          icon="copy-outline"
          label="Duplicate layer"
          caption="Duplicate"
          onPress={() => dispatch(duplicateLayer())}
        />
        <CaptionedButton
          icon="arrow-collapse-down"
          label="Merge down"
          caption="Merge"
          onPress={() => merge(false)}
        />
        <CaptionedButton
          icon="trash-outline"
          label="Delete layer"
          caption="Delete"
          onPress={() => dispatch(deleteLayer())}
        />
        <CaptionedButton
          icon="ellipsis-horizontal"
          label="More layer options"
          caption="More"
          active={page === 'more'}
          onPress={turnTo('more')}
        />
      </View>
      <ConfirmDialog
        visible={question !== null}
        title="Merge down?"
        message={question}
        confirmLabel="Merge"
        onConfirm={() => merge(true)}
        onCancel={() => setQuestion(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: spacing.xs, borderTopWidth: 1, borderTopColor: colours.barRule },
  opacity: { marginHorizontal: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
