// Size and opacity of the brush in hand, always within reach.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LabelledSlider } from '../../../components/LabelledSlider';
import { spacing } from '../../../constants/theme';
import { brushAdjusted, selectBrush } from '../../../store/tools/slice';
import { SIZE_STOPS, stopOfSize } from '../sizeStops';

export const QuickSliders = memo(function QuickSliders({ isStacked }) {
  const dispatch = useDispatch();
  const { size, opacity } = useSelector(selectBrush);
  const slot = isStacked ? styles.stacked : styles.beside;
  return (
    <View style={[styles.frame, !isStacked && styles.row]}>
      <LabelledSlider
        label="Size"
        value={stopOfSize(size)}
        max={SIZE_STOPS.length - 1}
        formatValue={() => `${size} px`}
        onChange={(stop) => dispatch(brushAdjusted({ size: SIZE_STOPS[stop] }))}
        style={slot}
      />
      <LabelledSlider
        label="Opacity"
        value={opacity}
        min={1}
        unit="%"
        onChange={(next) => dispatch(brushAdjusted({ opacity: next }))}
        style={slot}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xl },
  beside: { flex: 1 },
  stacked: { marginBottom: spacing.xs },
});
