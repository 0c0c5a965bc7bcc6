// Opens an OpenRaster file as a new draft, and says what had to change or why it cannot.
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Dialog, ProgressBar } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Overlay } from '../../../components/Overlay';
import { radii, sizes, spacing, text } from '../../../constants/theme';
import { importPickedFile } from '../../../store/drafts';

// Progress is rounded to these, so that a thousand tiles cause few renders.
const PROGRESS_STEPS = 50;

const stayOpen = () => {};

function Opening({ progress }) {
  return (
    <Overlay role="dialog" label="Opening the file" onClose={stayOpen}>
      <Dialog visible dismissable={false} style={styles.dialog}>
        <Dialog.Title style={text.heading}>Opening the file</Dialog.Title>
        <Dialog.Content>
          <ProgressBar aria-label="Progress" progress={progress} style={styles.bar} />
        </Dialog.Content>
      </Dialog>
    </Overlay>
  );
}

export function OpenFile({ onOpen }) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState({});
  const dismiss = () => setOutcome({});

  function open({ draftId }) {
    dismiss();
    onOpen({ id: draftId });
  }

  async function choose() {
    dismiss();
    const showProgress = (part) => setProgress(Math.round(part * PROGRESS_STEPS) / PROGRESS_STEPS);
    const result = await dispatch(importPickedFile(showProgress));
    setProgress(null);
    if (result.notices?.length === 0) open(result);
    else setOutcome(result);
  }

  return (
    <>
      <CaptionedButton
        icon="folder-open-outline"
        label="Open OpenRaster file"
        caption="Open"
        onPress={choose}
      />
      {progress !== null && <Opening progress={progress} />}
      <ConfirmDialog
        visible={Boolean(outcome.refused)}
        title="The file was not opened"
        message={`${outcome.refused}.`}
        cancelLabel="Close"
        confirmLabel="Choose another"
        onConfirm={choose}
        onCancel={dismiss}
      />
      <ConfirmDialog
        visible={Boolean(outcome.notices)}
        title="Some things had to change"
        cancelLabel="Later"
        confirmLabel="Open"
        onConfirm={() => open(outcome)}
        onCancel={dismiss}
      >
        {outcome.notices?.map((notice) => (
          <Text key={notice} style={text.small}>
            {notice}
          </Text>
        ))}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: sizes.dialog, borderRadius: radii.lg },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
