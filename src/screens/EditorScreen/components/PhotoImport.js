// Brings a library photo in as a layer or a reference, asking first if collaborators would see it.
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Sheet } from '../../../components/Sheet';
import { selectIsSharedDraft } from '../../../store/account/selectors';
import { importPhoto } from '../../../store/editor';
import { showToast } from '../../../store/toast';
import { pickPhoto } from '../../../utils/photos';
import { ActionRow } from './ActionRow';

export function PhotoImport({ onClose }) {
  const dispatch = useDispatch();
  const isShared = useSelector((state) => selectIsSharedDraft(state, state.editor.draftId));
  const [hasAgreed, setHasAgreed] = useState(false);

  async function choose(reference) {
    onClose();
    const { bytes, denied, refused } = await pickPhoto();
    if (bytes) dispatch(importPhoto({ bytes, reference }));
    else if (denied || refused) dispatch(showToast(denied || refused));
  }

  if (isShared && !hasAgreed) {
    return (
      <ConfirmDialog
        visible
        title="Add a photo to a shared draft?"
        message="Everyone who shares this draft will see the photo, even as a reference."
        confirmLabel="Continue"
        onConfirm={() => setHasAgreed(true)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet visible title="Import photo" onClose={onClose}>
      <View>
        <ActionRow
          icon="layers-outline"
          label="As a layer"
          hint="Part of the picture, to paint on and export"
          onPress={() => choose(false)}
        />
        <ActionRow
          icon="image-outline"
          label="As a reference"
          hint="A faint, locked guide to trace, left out of exports"
          onPress={() => choose(true)}
        />
      </View>
    </Sheet>
  );
}
