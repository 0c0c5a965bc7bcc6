// The look of the Sign-in screen.
import { StyleSheet } from 'react-native';
import { colours, fonts, radii, sizes, spacing, text } from '../../constants/theme';

const CONTROL_HEIGHT = 52;

const onPanel = { color: colours.white };
const centred = { alignItems: 'center', justifyContent: 'center' };

export const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  clear: { backgroundColor: 'transparent' },
  column: { justifyContent: 'center', maxWidth: sizes.dialog + 2 * spacing.lg },
  logo: { alignSelf: 'center', width: sizes.logo, height: sizes.logo, borderRadius: radii.logo },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.logo,
    backgroundColor: colours.signInPanel,
  },
  wideColumn: { maxWidth: 2 * sizes.dialog, paddingVertical: spacing.sm },
  widePanel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  part: { gap: spacing.md },
  half: { flex: 1 },
  name: { ...centred, flexDirection: 'row', gap: spacing.sm },
  smallLogo: { width: sizes.touch, height: sizes.touch, borderRadius: spacing.md },
  smallTitle: {
    fontSize: text.display.fontSize,
    lineHeight: text.display.lineHeight,
    letterSpacing: -1,
  },
  title: { ...text.hero, ...onPanel, flexShrink: 1, textAlign: 'center', letterSpacing: -1.5 },
  note: { ...text.small, ...onPanel, textAlign: 'center' },
  field: { gap: spacing.xs },
  label: { ...text.label, ...onPanel },
  inputFrame: { justifyContent: 'center' },
  input: {
    ...onPanel,
    fontFamily: fonts.regular,
    fontSize: text.body.fontSize,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colours.disabled,
    backgroundColor: colours.wheelRim,
  },
  invalid: { borderColor: colours.logoTile },
  besideAccessory: { paddingRight: CONTROL_HEIGHT },
  accessory: { position: 'absolute', right: spacing.xs },
  error: { ...text.error, color: colours.logoTile },
  target: { ...centred, minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.7 },
  submit: { marginTop: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  submitFill: { ...centred, minHeight: CONTROL_HEIGHT },
  submitLabel: { ...text.title, ...onPanel, fontFamily: fonts.heavy },
  link: { ...text.strong, ...onPanel, textDecorationLine: 'underline' },
});
