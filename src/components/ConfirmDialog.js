// Asks a question that needs an answer before anything else happens.
import { StyleSheet, Text, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radii, sizes, spacing, text } from '../constants/theme';
import { FieldScroll } from './FieldScroll';
import { onTapOutside, Overlay } from './Overlay';
import { PillButton } from './PillButton';

/** `children` go below the message, for a field or further choices. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
  children,
}) {
  if (!visible) return null;
  return (
    <Overlay role="alertdialog" label={title} onClose={onCancel}>
      <Dialog visible onDismiss={onTapOutside(onCancel)} style={styles.dialog}>
        <Dialog.Title style={text.heading}>{title}</Dialog.Title>
        <FieldScroll contentContainerStyle={styles.content}>
          {message ? <Text style={text.body}>{message}</Text> : null}
          {children}
        </FieldScroll>
        <View style={styles.actions}>
          <PillButton variant="text" label={cancelLabel} onPress={onCancel} />
          <PillButton
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    // Paper's own margin on Android takes room that the keyboard leaves none of.
    marginVertical: 0,
    borderRadius: radii.lg,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
