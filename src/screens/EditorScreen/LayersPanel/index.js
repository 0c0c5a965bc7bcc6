// The Layers Panel. It shares the screen with the canvas, so the picture stays in view and in reach.
import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_LAYERS } from '../../../../rules/canvas';
import { RoundButton } from '../../../components/RoundButton';
import { colours, spacing, text } from '../../../constants/theme';
import { addLayer } from '../../../store/editor';
import { LayerActions } from './LayerActions';
import { LayerList } from './LayerList';
import { BlendModes, LayerOptions } from './LayerPages';

export const LayersPanel = memo(function LayersPanel({ style, onImport, onClose }) {
  const dispatch = useDispatch();
  const layers = useSelector((state) => state.editor.artwork?.layers);
  const selectedId = useSelector((state) => state.editor.selectedLayerId);
  const [page, setPage] = useState('list');
  const layer = layers?.find(({ id }) => id === selectedId);
  if (!layer) return null;

  const isList = page === 'list';
  const add = () => {
    setPage('list');
    dispatch(addLayer());
  };
  return (
    <View style={[styles.panel, style]}>
      <View style={styles.header}>
        {isList ? (
          <RoundButton icon="close" label="Close" onPress={onClose} />
        ) : (
          <RoundButton icon="arrow-back" label="All layers" onPress={() => setPage('list')} />
        )}
        <Text role="heading" aria-level={2} numberOfLines={1} style={styles.title}>
          {isList ? 'Layers' : layer.name}
        </Text>
        <Text style={styles.count}>{isList ? `${layers.length} of ${MAX_LAYERS}` : ''}</Text>
        <RoundButton icon="image-outline" label="Import photo" onPress={onImport} />
        <RoundButton icon="add-circle" label="Add layer" colour={colours.accent} onPress={add} />
      </View>
      <View style={styles.page}>
        {isList && <LayerList layers={layers} selectedId={selectedId} />}
        {page === 'blend' && <BlendModes layer={layer} />}
        {page === 'more' && <LayerOptions layer={layer} layers={layers} />}
      </View>
      <LayerActions layer={layer} page={page} onPage={setPage} />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { backgroundColor: colours.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
  },
  title: { ...text.title, flexShrink: 1 },
  count: { ...text.hint, flexGrow: 1, marginLeft: spacing.xs },
  page: { flex: 1 },
});
