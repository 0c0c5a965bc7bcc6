// The state and actions of the Drafts screen.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  selectDraftStatuses,
  selectDraftSync,
  selectScope,
  selectUser,
} from '../../store/account/selectors';
import { discardDraft } from '../../store/account/sharing';
import { syncDrafts } from '../../store/account/syncing';
import { refreshDrafts, selectDraftList } from '../../store/drafts';
import { showToast } from '../../store/toast';
import { newId } from '../../utils/newId';
import { lookIntervalMs } from './constants';

const isOnShelf = (shelf, { isOwner = true, isShared = false } = {}) =>
  shelf === 'shared' ? isShared || !isOwner : isOwner;

export function useDraftsScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scope = useSelector(selectScope);
  const store = useStore();
  const isGuest = !useSelector(selectUser);
  const { status, items } = useSelector(selectDraftList);
  const statuses = useSelector(selectDraftStatuses);
  const [shelf, setShelf] = useState('mine');
  const [isChoosingBlank, setIsChoosingBlank] = useState(false);
  const [doomed, askToDelete] = useState(null);
  const [sharedId, setSharedId] = useState(null);
  const [disputedId, setDisputedId] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (scope) dispatch(refreshDrafts());
      if (isGuest) return undefined;
      let timer;
      function look() {
        dispatch(syncDrafts());
        timer = setTimeout(look, lookIntervalMs(selectDraftList(store.getState()).items.length));
      }
      look();
      return () => clearTimeout(timer);
    }, [dispatch, store, scope, isGuest]),
  );

  const shelved = useMemo(
    () => items.filter(({ id }) => isOnShelf(shelf, statuses[id])),
    [items, shelf, statuses],
  );

  // The screen loses focus with the first tap, so a second one opens no second editor.
  const edit = useCallback(
    (params) => navigation.isFocused() && navigation.navigate('Editor', params),
    [navigation],
  );

  const open = useCallback(
    ({ id, damaged, problem }) => {
      if (damaged) dispatch(showToast(problem));
      else if (selectDraftSync(store.getState(), id).conflict) setDisputedId(id);
      else edit({ draftId: id });
    },
    [dispatch, edit, store],
  );

  const share = useCallback(({ id }) => setSharedId(id), []);
  const draftWithId = (wanted) => items.find(({ id }) => id === wanted);

  return {
    status,
    items: shelved,
    isGuest,
    shelf,
    setShelf,
    open,
    retry: () => dispatch(refreshDrafts()),

    isChoosingBlank,
    setIsChoosingBlank,
    startBlank(blank) {
      setIsChoosingBlank(false);
      setShelf('mine');
      edit({ draftId: newId(), blank });
    },

    share,
    shared: draftWithId(sharedId),
    closeSharing: () => setSharedId(null),

    disputed: draftWithId(disputedId),
    closeDispute: () => setDisputedId(null),
    editDisputed() {
      setDisputedId(null);
      edit({ draftId: disputedId });
    },

    doomed,
    doomedStatus: doomed && selectDraftSync(store.getState(), doomed.id),
    askToDelete,
    confirmDelete() {
      askToDelete(null);
      dispatch(discardDraft(doomed.id));
    },
  };
}
