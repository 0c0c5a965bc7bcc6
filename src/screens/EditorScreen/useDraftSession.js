// Keeps the route's draft open until the Editor is left, and saves it on every way out.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useLatest } from '../../hooks/useLatest';
import { closeEditor, confirmTransform, openEditor, saveDraft } from '../../store/editor';
import { useUnloadWarning } from './useUnloadWarning';

/** Saves all that is on screen, a transform that still waits for its tick included. */
const saveAsShown = () => async (dispatch, getState) => {
  if (getState().editor.transform) await dispatch(confirmTransform());
  return dispatch(saveDraft());
};

export function useDraftSession(navigation, params) {
  const { dispatch, getState } = useStore();
  const isFocused = useIsFocused();
  const status = useSelector((state) => state.editor.status);
  const latestParams = useLatest(params);
  const isDiscarding = useRef(false);
  const [hasAnswered, setHasAnswered] = useState(false);
  const [blockedExit, setBlockedExit] = useState(null);

  // The draft and its history wait under Publish and Sign-in. Only a change of account closes it
  // there, so it is checked each time that the Editor comes to the front.
  useEffect(() => {
    if (!isFocused) return undefined;
    const { draftId, blank } = latestParams.current;
    const { editor } = getState();
    const isStillOpen = editor.status === 'open' && editor.draftId === draftId;
    let isCurrent = true;
    Promise.resolve(isStillOpen || dispatch(openEditor({ draftId, blank }))).then(
      () => isCurrent && setHasAnswered(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, dispatch, getState, latestParams]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? undefined : dispatch(saveDraft()),
    );
    return () => {
      subscription.remove();
      dispatch(closeEditor({ discard: isDiscarding.current }));
    };
  }, [dispatch]);

  const isOpen = hasAnswered && status === 'open';
  const isInUse = isOpen && isFocused;
  useUnloadWarning(isOpen);

  // When another tab saved the same draft first, this work goes on under a new id.
  const openId = useSelector((state) => state.editor.draftId);
  useEffect(() => {
    if (isOpen && openId !== params.draftId) navigation.setParams({ draftId: openId });
  }, [isOpen, openId, params.draftId, navigation]);

  const mayLeave = useRef(false);
  const leave = useCallback(
    (action) => {
      mayLeave.current = true;
      navigation.dispatch(action);
    },
    [navigation],
  );

  useEffect(() => {
    if (!isInUse) return undefined;
    let isSaving = false;
    return navigation.addListener('beforeRemove', async (event) => {
      if (mayLeave.current) return;
      event.preventDefault();
      if (isSaving) return;
      isSaving = true;
      const { saved } = await dispatch(saveAsShown());
      isSaving = false;
      if (saved) leave(event.data.action);
      else setBlockedExit(event.data.action);
    });
  }, [isInUse, navigation, dispatch, leave]);

  return {
    isOpen,
    isInUse,
    hasFailed: hasAnswered && status === 'failed',
    isExitBlocked: blockedExit !== null,
    stay: () => setBlockedExit(null),
    discardAndLeave() {
      isDiscarding.current = true;
      leave(blockedExit);
    },
  };
}
