// The Brush Panel: the list of brushes, and behind it the editor of the one in hand.
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { brushNameProblem } from '../../../../rules/brush';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import { customBrushDeleted, customBrushRenamed } from '../../../store/library';
import {
  saveAsCustom,
  saveBrushChanges,
  selectOriginalBrush,
} from '../../../store/tools/customBrushes';
import { brushAdjusted, brushChosen, brushReset, selectBrush } from '../../../store/tools/slice';
import { NameDialog } from '../components/NameDialog';
import { BrushList } from './BrushList';
import { BrushSettings } from './BrushSettings';
import { TestPad } from './TestPad';

function CustomBrushActions({ brush, isChanged, onDeleted }) {
  const dispatch = useDispatch();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const remove = () => {
    dispatch(customBrushDeleted(brush.id));
    onDeleted();
  };
  return (
    <View style={styles.chips}>
      <ChoiceChip
        label="Save changes"
        disabled={!isChanged}
        onPress={() => dispatch(saveBrushChanges())}
      />
      <ChoiceChip label="Rename" onPress={() => setDialog('rename')} />
      <ChoiceChip label="Delete" onPress={() => setDialog('delete')} />
      {dialog === 'rename' && (
        <NameDialog
          title="Rename brush"
          initialName={brush.name}
          problemOf={brushNameProblem}
          onSave={(name) => dispatch(customBrushRenamed({ id: brush.id, name }))}
          onClose={close}
        />
      )}
      <ConfirmDialog
        destructive
        visible={dialog === 'delete'}
        title={`Delete “${brush.name}”?`}
        message="What you painted with it stays."
        confirmLabel="Delete"
        onConfirm={remove}
        onCancel={close}
      />
    </View>
  );
}

export function BrushPanel({ onClose }) {
  const dispatch = useDispatch();
  const brush = useSelector(selectBrush);
  const original = useSelector(selectOriginalBrush);
  const customBrushes = useSelector((state) => state.library.brushes);
  const [isEditing, setIsEditing] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  const choose = useCallback((chosen) => dispatch(brushChosen(chosen)), [dispatch]);
  const adjust = useCallback((settings) => dispatch(brushAdjusted(settings)), [dispatch]);
  const isChanged = Boolean(original) && !shallowEqual(brush, original);

  const [secondary, primary] = isEditing
    ? [
        { label: 'All brushes', onPress: () => setIsEditing(false) },
        { label: 'Save as custom', onPress: () => setIsNaming(true) },
      ]
    : [
        { label: 'Edit brush', onPress: () => setIsEditing(true) },
        { label: 'Done', onPress: onClose },
      ];

  return (
    <Sheet
      visible
      title={isEditing ? brush.name : 'Brushes'}
      scroll={false}
      height={isEditing ? '90%' : '80%'}
      onClose={onClose}
      headerRight={
        isEditing && (
          <PillButton
            compact
            variant="text"
            label="Reset"
            disabled={!isChanged}
            onPress={() => dispatch(brushReset(original))}
          />
        )
      }
      footer={
        <View style={styles.footer}>
          <PillButton compact variant="secondary" style={styles.wide} {...secondary} />
          <PillButton compact style={styles.wide} {...primary} />
        </View>
      }
    >
      {isEditing ? (
        <>
          <TestPad />
          <ScrollView style={styles.scroller} contentContainerStyle={styles.settings}>
            {original?.id && (
              <CustomBrushActions
                brush={brush}
                isChanged={isChanged}
                onDeleted={() => setIsEditing(false)}
              />
            )}
            <BrushSettings brush={brush} onAdjust={adjust} />
          </ScrollView>
        </>
      ) : (
        <BrushList brush={brush} customBrushes={customBrushes} onChoose={choose} />
      )}
      {isNaming && (
        <NameDialog
          title="Save as custom"
          problemOf={brushNameProblem}
          onSave={(name) => dispatch(saveAsCustom(name))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  wide: { flexGrow: 1 },
  scroller: { flex: 1 },
  settings: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
