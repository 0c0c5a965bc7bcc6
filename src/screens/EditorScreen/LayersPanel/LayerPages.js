// The two pages that take the list's place: the blend modes, and the rarer layer options.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BLEND_MODES, MAX_LAYER_NAME_LENGTH } from '../../../../rules/canvas';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { spacing } from '../../../constants/theme';
import { clearLayer, moveLayer, setLayer } from '../../../store/editor';
import { ActionRow } from '../components/ActionRow';
import { NameDialog } from '../components/NameDialog';
import { blendModeLabel } from './wording';

function layerNameProblem(name) {
  const { length } = name.trim();
  return length > 0 && length <= MAX_LAYER_NAME_LENGTH
    ? null
    : `A layer name needs 1 to ${MAX_LAYER_NAME_LENGTH} characters`;
}

export function BlendModes({ layer: { id, blendMode } }) {
  const dispatch = useDispatch();
  return (
    <ScrollView contentContainerStyle={styles.modes}>
      {BLEND_MODES.map((mode) => (
        <ChoiceChip
          key={mode}
          label={blendModeLabel(mode)}
          selected={mode === blendMode}
          onPress={() => dispatch(setLayer({ id, blendMode: mode }))}
        />
      ))}
    </ScrollView>
  );
}

export function LayerOptions({ layer, layers }) {
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, isReference, includeInExport } = layer;
  const index = layers.indexOf(layer);
  const set = (properties) => dispatch(setLayer({ id, ...properties }));
  const half = (row) => <View style={styles.half}>{row}</View>;
  const moveRow = (icon, label, to) => (
    <ActionRow
      {...{ icon, label }}
      disabled={!layers[to]}
      onPress={() => dispatch(moveLayer({ id, index: to }))}
    />
  );
  return (
    <ScrollView contentContainerStyle={styles.options}>
      <View style={styles.pairs}>
        {half(
          <ActionRow icon="pencil-outline" label="Rename" onPress={() => setIsRenaming(true)} />,
        )}
        {half(moveRow('arrow-up', 'Move up', index + 1))}
        {half(
          <ActionRow icon="broom" label="Clear layer" onPress={() => dispatch(clearLayer())} />,
        )}
        {half(moveRow('arrow-down', 'Move down', index - 1))}
      </View>
      <ActionRow
        icon="image-outline"
        label="Reference"
        hint="A guide that stays out of exports"
        checked={isReference}
        onPress={() => set({ isReference: !isReference })}
      />
      {isReference && (
        <ActionRow
          icon="share-outline"
          label="Include in export"
          checked={includeInExport}
          onPress={() => set({ includeInExport: !includeInExport })}
        />
      )}
      {isRenaming && (
        <NameDialog
          title="Rename layer"
          initialName={name}
          problemOf={layerNameProblem}
          onSave={(typed) => set({ name: typed })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  modes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: spacing.md,
  },
  options: { paddingHorizontal: spacing.sm },
  pairs: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
});
