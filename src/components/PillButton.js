// A labelled button, in one of the app's few variants.
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';
import { colours, fonts, radii, sizes, text } from '../constants/theme';

const VARIANTS = {
  primary: { mode: 'contained' },
  secondary: { mode: 'outlined', textColor: colours.ink },
  text: { mode: 'text' },
  danger: { mode: 'contained', buttonColor: colours.danger },
  follow: { mode: 'contained', buttonColor: colours.follow, textColor: colours.ink },
};

const renderSpinner = ({ size, color }) => (
  <ActivityIndicator aria-hidden size={size} color={color} />
);

/** While `loading` it shows a spinner and takes no second press. */
export function PillButton({
  label,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  style,
  ...buttonProps
}) {
  return (
    <Button
      accessibilityLabel={label}
      icon={loading ? renderSpinner : icon}
      disabled={disabled || loading}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      {...VARIANTS[variant]}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, maxWidth: '100%' },
  content: { minHeight: sizes.touch },
  label: { fontFamily: fonts.semibold, fontSize: text.body.fontSize, flexShrink: 1 },
});
