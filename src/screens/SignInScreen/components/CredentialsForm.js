// The email and password fields, and the button that sends them.
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ActivityIndicator, Pressable, Text } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colours } from '../../../constants/theme';
import { styles } from '../styles';
import { PanelField } from './PanelField';

const LEFT_TO_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export function CredentialsForm({ textField, failure, isSending, submit }) {
  const passwordInput = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

  const revealButton = (
    <Pressable
      role="button"
      aria-label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} colour={colours.white} />
    </Pressable>
  );

  return (
    <>
      <PanelField
        label="Email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...textField('email')}
      />
      <PanelField
        ref={passwordInput}
        label="Password"
        secureTextEntry={!isRevealed}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        accessory={revealButton}
        {...textField('password')}
      />
      {failure ? (
        <Text role="alert" style={styles.error}>
          {failure}
        </Text>
      ) : null}
      <Pressable
        role="button"
        aria-label="Sign in"
        disabled={isSending}
        onPress={submit}
        style={({ pressed }) => [styles.submit, pressed && styles.pressed]}
      >
        <LinearGradient colors={colours.signInButton} {...LEFT_TO_RIGHT} style={styles.submitFill}>
          {isSending ? (
            <ActivityIndicator aria-hidden color={colours.white} />
          ) : (
            <Text style={styles.submitLabel}>Sign in</Text>
          )}
        </LinearGradient>
      </Pressable>
    </>
  );
}
