// The Editor: one draft, its canvas and its tools.
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector, useStore } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { saveDraft } from '../../store/editor';
import { showToast } from '../../store/toast';
import { BrushWarmer } from './components/BrushWarmer';
import { EditorSheets } from './components/EditorSheets';
import { Workspace } from './components/Workspace';
import { styles } from './styles';
import { useDraftSession } from './useDraftSession';
import { useEditorTools } from './useEditorTools';
import { useShortcuts } from './useShortcuts';

const hasPaint = ({ layers }) => layers.some(({ tiles }) => Object.keys(tiles).length > 0);

export function EditorScreen({ navigation, route }) {
  const { dispatch, getState } = useStore();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const failure = useSelector((state) => state.editor.failure);
  const saveError = useSelector((state) => state.editor.saveError);
  const cameraRef = useRef(null);
  const session = useDraftSession(navigation, route.params);
  const tools = useEditorTools(cameraRef);
  useShortcuts(session.isInUse && !tools.sheet ? tools.commands : null);

  async function publish() {
    if (!hasPaint(getState().editor.artwork)) return dispatch(showToast('Draw something first'));
    const { saved } = await dispatch(saveDraft());
    if (saved) navigation.navigate('Publish', { draftId: getState().editor.draftId });
  }

  const clearOfEdges = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, clearOfEdges]}>
      {session.hasFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          title="This draft could not be opened"
          hint={failure}
          actionLabel="Back"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <Workspace
          isOpen={session.isOpen}
          tools={tools}
          cameraRef={cameraRef}
          onBack={() => navigation.goBack()}
        />
      )}
      <BrushWarmer />
      {session.isOpen && <EditorSheets tools={tools} onPublish={publish} />}
      <ConfirmDialog
        destructive
        visible={session.isExitBlocked}
        title="Your latest changes are not saved"
        message={`${saveError ?? ''}\n\nIf you leave now they are lost. To keep them, stay and try again, or export the picture from the menu.`}
        cancelLabel="Stay"
        confirmLabel="Leave anyway"
        onConfirm={session.discardAndLeave}
        onCancel={session.stay}
      />
    </View>
  );
}
