// Shows Skia pictures handed over through `ref.show(picture)`, with no React render.
import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export function PictureSurface({ ref }) {
  const view = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      // The call behind the view's own `picture` prop. The native side takes its own reference
      // and asks for a redraw, so the caller may dispose of the picture at once.
      show: (picture) =>
        globalThis.SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture),
    }),
    [],
  );
  return <SkiaPictureView ref={view} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}
