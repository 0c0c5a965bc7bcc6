// The state and actions of the Drafts screen.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectScope } from '../../store/account/selectors';
import { refreshDrafts, removeDraft, selectDraftList } from '../../store/drafts';
import { showToast } from '../../store/toast';
import { newId } from '../../utils/newId';

export function useDraftsScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scope = useSelector(selectScope);
  const { status, items } = useSelector(selectDraftList);
  const [isChoosingBlank, setIsChoosingBlank] = useState(false);
  const [doomed, askToDelete] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (scope) dispatch(refreshDrafts());
    }, [dispatch, scope]),
  );

  // The screen loses focus with the first tap, so a second one opens no second editor.
  const edit = useCallback(
    (params) => navigation.isFocused() && navigation.navigate('Editor', params),
    [navigation],
  );

  const open = useCallback(
    ({ id, damaged, problem }) => (damaged ? dispatch(showToast(problem)) : edit({ draftId: id })),
    [dispatch, edit],
  );

  return {
    status,
    items,
    open,
    retry: () => dispatch(refreshDrafts()),

    isChoosingBlank,
    setIsChoosingBlank,
    startBlank(blank) {
      setIsChoosingBlank(false);
      edit({ draftId: newId(), blank });
    },

    doomed,
    askToDelete,
    confirmDelete() {
      askToDelete(null);
      dispatch(removeDraft(doomed.id));
    },
  };
}
