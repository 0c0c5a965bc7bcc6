// Makes the browser ask before closing a page whose last strokes are not stored yet.
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { saveDraft, selectHasUnsavedWork } from '../../store/editor';
import { listen } from './canvas/domEvents';

export function useUnloadWarning(isOpen) {
  const store = useStore();
  useEffect(() => {
    if (!isOpen) return undefined;
    return listen(window, {
      beforeunload(event) {
        if (!selectHasUnsavedWork(store.getState())) return;
        store.dispatch(saveDraft());
        event.preventDefault();
      },
    });
  }, [isOpen, store]);
}
