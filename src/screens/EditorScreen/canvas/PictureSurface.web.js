// Shows Skia pictures on a WebGL canvas of our own. Skia's web view would draw each a frame late,
// tag it display-p3 (so 204,51,51 shows as 222,24,41) and make a new GPU context at every resize.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { listen } from './domEvents';

const FILL = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

function openScreen(canvas) {
  const { CanvasKit } = globalThis;
  const handle = CanvasKit.GetWebGLContext(canvas, {
    antialias: 0,
    depth: 0,
    preserveDrawingBuffer: 1,
  });
  const gpu = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  let surface = null;

  function resize(width, height) {
    surface?.dispose();
    Object.assign(canvas, { width, height });
    surface = gpu
      ? CanvasKit.MakeOnScreenGLSurface(gpu, width, height, CanvasKit.ColorSpace.SRGB)
      : CanvasKit.MakeSWCanvasSurface(canvas);
  }

  function drawWithin(area, picture, pixelRatio) {
    const target = surface.getCanvas();
    target.save();
    target.clipRect(area, CanvasKit.ClipOp.Intersect, false);
    target.clear(CanvasKit.TRANSPARENT);
    target.scale(pixelRatio, pixelRatio);
    target.drawPicture(picture.ref);
    target.restore();
  }

  return {
    // Each image drawn costs the page's own thread, so only the `changedAreas` are, if there are such.
    show(picture, { width, height, pixelRatio }, changedAreas) {
      const size = [width, height].map((side) => Math.round(side * pixelRatio));
      const isBlank = !surface || canvas.width !== size[0] || canvas.height !== size[1];
      if (isBlank) resize(...size);
      const areas = (!isBlank && changedAreas) || [[0, 0, ...size]];
      for (const area of areas) drawWithin(area, picture, pixelRatio);
      // The graphics chip learns to redraw a part now, and not under the first stroke.
      if (isBlank) drawWithin([0, 0, ...size.map((side) => side >> 1)], picture, pixelRatio);
      surface.flush();
    },
    close() {
      surface?.dispose();
      if (!gpu) return;
      gpu.releaseResourcesAndAbandonContext();
      gpu.delete();
      CanvasKit.deleteContext(handle);
      // Browsers allow few contexts, and would free this one only when collecting garbage.
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
    },
  };
}

export function PictureSurface({ ref, onBlank }) {
  const holder = useRef(null);
  const screen = useRef(null);

  useLayoutEffect(() => {
    function mountCanvas() {
      const canvas = document.createElement('canvas');
      Object.assign(canvas.style, FILL);
      holder.current.replaceChildren(canvas);
      const opened = openScreen(canvas);
      // Phones take the GPU away from pages in the background; a new canvas gets it back.
      const stopListening = listen(canvas, {
        webglcontextlost() {
          screen.current.close();
          mountCanvas();
          onBlank();
        },
      });
      screen.current = {
        show: opened.show,
        close() {
          stopListening();
          opened.close();
        },
      };
    }
    mountCanvas();
    return () => screen.current.close();
  }, [onBlank]);

  useImperativeHandle(ref, () => ({ show: (...shown) => screen.current.show(...shown) }), []);
  return <div ref={holder} style={FILL} />;
}
