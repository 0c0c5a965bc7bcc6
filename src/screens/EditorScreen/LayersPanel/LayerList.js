// The layers, topmost first. A row follows its grip, and the list scrolls when it nears an end.
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { radii, shadows, spacing } from '../../../constants/theme';
import { useLatest } from '../../../hooks/useLatest';
import { moveLayer } from '../../../store/editor';
import { clamp } from '../canvas/geometry';
import { tick } from '../haptics';
import { LayerRow, ROW_HEIGHT } from './LayerRow';

const SCROLL_STEP = 6;

const rowAt = (top) => Math.round(top / ROW_HEIGHT);

/** The scroll offset nearest to the present one that shows all of the row at `top`. */
const offsetShowing = (top, { offset, height }) => clamp(offset, top + ROW_HEIGHT - height, top);

function useReorder(rows, scroller) {
  const dispatch = useDispatch();
  const latestRows = useLatest(rows);
  const [lifted, setLifted] = useState(null);

  const reorder = useMemo(() => {
    let drag = null;

    // Runs every frame, since the list must go on scrolling under a finger that has stopped.
    function follow() {
      const { offset, scrollTo } = scroller;
      const lowest = (latestRows.current.length - 1) * ROW_HEIGHT;
      const top = clamp(drag.topInView + drag.travel + offset, 0, lowest);
      const overshoot = drag.travel === 0 ? 0 : offsetShowing(top, scroller) - offset;
      if (overshoot) scrollTo(offset + clamp(overshoot, -SCROLL_STEP, SCROLL_STEP));
      if (top !== drag.top) setLifted({ id: drag.id, top });
      if (rowAt(top) !== rowAt(drag.top ?? top)) tick();
      drag.top = top;
    }

    function followEachFrame() {
      follow();
      drag.frame = requestAnimationFrame(followEachFrame);
    }

    return {
      start(id, y) {
        if (drag) return;
        const row = latestRows.current.findIndex((layer) => layer.id === id);
        drag = { id, row, startY: y, travel: 0, topInView: row * ROW_HEIGHT - scroller.offset };
        followEachFrame();
      },
      move(y) {
        if (drag) drag.travel = y - drag.startY;
      },
      async finish(wasCompleted) {
        if (!drag) return;
        cancelAnimationFrame(drag.frame);
        follow();
        const { id, row, top } = drag;
        drag = null;
        if (wasCompleted && rowAt(top) !== row) {
          await dispatch(moveLayer({ id, index: latestRows.current.length - 1 - rowAt(top) }));
        }
        setLifted(null);
      },
    };
  }, [dispatch, latestRows, scroller]);

  useEffect(() => () => void reorder.finish(false), [reorder]);
  return [lifted, reorder];
}

export function LayerList({ layers, selectedId }) {
  const rows = useMemo(() => [...layers].reverse(), [layers]);
  const view = useRef(null);
  const [scroller] = useState(() => ({
    offset: 0,
    height: Infinity,
    scrollTo(y) {
      scroller.offset = y;
      view.current?.scrollTo({ y, animated: false });
    },
  }));
  const [lifted, reorder] = useReorder(rows, scroller);

  const selectedTop = rows.findIndex(({ id }) => id === selectedId) * ROW_HEIGHT;
  const showSelected = () => scroller.scrollTo(offsetShowing(selectedTop, scroller));
  const latestShowSelected = useLatest(showSelected);
  useEffect(() => latestShowSelected.current(), [selectedId, latestShowSelected]);

  const resting = rows.filter(({ id }) => id !== lifted?.id);
  function topOf(layer) {
    if (layer.id === lifted?.id) return lifted.top;
    const row = resting.indexOf(layer);
    return (lifted && row >= rowAt(lifted.top) ? row + 1 : row) * ROW_HEIGHT;
  }

  return (
    <ScrollView
      ref={view}
      scrollEnabled={!lifted}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        if (!lifted) scroller.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        scroller.height = nativeEvent.layout.height;
        showSelected();
      }}
    >
      <View role="list" style={{ height: rows.length * ROW_HEIGHT }}>
        {rows.map((layer) => (
          <View
            key={layer.id}
            role="listitem"
            style={[styles.slot, { top: topOf(layer) }, layer.id === lifted?.id && styles.lifted]}
          >
            <LayerRow layer={layer} isSelected={layer.id === selectedId} reorder={reorder} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: spacing.sm, right: spacing.sm, borderRadius: radii.sm },
  lifted: { ...shadows.floating, zIndex: 1 },
});
