// The measured size of a view, with the screen's density.
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns `[stage, onLayout]`. The stage is null until the view has some room. */
export function useStage() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { scale: pixelRatio } = useWindowDimensions();
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }, []);
  const stage = useMemo(
    () => (width > 0 ? { width, height, pixelRatio } : null),
    [width, height, pixelRatio],
  );
  return [stage, onLayout];
}
