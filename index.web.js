// The app's entry in a browser. Skia must be running before any of the app's modules load.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import { keepCanvasInSrgb, stopPageZoom } from './src/utils/preparePage.web';

async function start() {
  keepCanvasInSrgb();
  stopPageZoom();
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  registerRootComponent(require('./App').default);
}

start().catch((error) => {
  console.error(error);
  document.getElementById('loading').classList.add('failed');
});
