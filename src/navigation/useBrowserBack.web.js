// Makes the browser's back button act like Android's, so that it does not drop out of a drawing.
import { useEffect } from 'react';
import { closeTopLayer } from '../hooks/useModalKeys.web';

export function useBrowserBack(navigationRef) {
  useEffect(() => {
    // One extra entry in the history stands for everything that the app can go back from.
    const keepEntry = () => {
      if (navigationRef.canGoBack() && !history.state?.inApp) {
        history.pushState({ inApp: true }, '');
      }
    };
    const goBack = (event) => {
      if (event.state?.inApp) return;
      const hasClosedLayer = closeTopLayer();
      if (!hasClosedLayer && !navigationRef.canGoBack()) return history.back();
      if (!hasClosedLayer) navigationRef.goBack();
      keepEntry();
    };
    const stopWatching = navigationRef.addListener('state', keepEntry);
    window.addEventListener('popstate', goBack);
    return () => {
      stopWatching();
      window.removeEventListener('popstate', goBack);
    };
  }, [navigationRef]);
}
