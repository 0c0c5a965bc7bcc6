// Publishes a draft, after showing exactly what will go out.
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { useThunkResult } from '../../hooks/useThunkResult';
import { selectDraftSync } from '../../store/account/selectors';
import { previewDraft } from '../../store/community/publishing';
import { PublishForm } from './components/PublishForm';

export function PublishScreen({ navigation, route }) {
  const { draftId } = route.params;
  const isOwner = useSelector((state) => selectDraftSync(state, draftId).isOwner);
  const preview = useThunkResult(useCallback(() => previewDraft(draftId), [draftId]));

  // The Editor goes too: there is only one, and a drawing's page can lead to another draft.
  function showDrawing({ id }) {
    const [tabs] = navigation.getState().routes;
    const detail = { name: 'DrawingDetail', params: { drawingId: id } };
    navigation.reset({ index: 1, routes: [tabs, detail] });
  }

  if (isOwner && preview.result) {
    return <PublishForm draftId={draftId} preview={preview.result} onSent={showDrawing} />;
  }
  return (
    <CommunityScreen>
      {isOwner ? (
        <Pending remote={preview} needsServer={false} />
      ) : (
        <EmptyState icon="people-outline" title="Only the draft's owner can publish it" />
      )}
    </CommunityScreen>
  );
}
