// A text field in white on the dark sign-in panel.
import { Text, TextInput, View } from 'react-native';
import { colours } from '../../../constants/theme';
import { styles } from '../styles';

export function PanelField({ label, error, accessory, ...inputProps }) {
  return (
    <View style={styles.field}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          selectionColor={colours.logoTile}
          style={[styles.input, accessory && styles.besideAccessory, error && styles.invalid]}
          {...inputProps}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}
