// Sign-in: an email and a password, or on to the canvas as a guest.
import { LinearGradient } from 'expo-linear-gradient';
import { Image, Pressable, Text, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { PASSWORD_LENGTH } from '../../../rules/account';
import { Screen } from '../../components/Screen';
import { colours } from '../../constants/theme';
import { CredentialsForm } from './components/CredentialsForm';
import { styles } from './styles';
import { useSignIn } from './useSignIn';

const EXPIRED_TEXT = 'Please sign in again. Your drafts are safe on this device.';
const NEWCOMER_TEXT = `New here? Signing in makes your account. Use a password of ${PASSWORD_LENGTH.min} or more characters.`;

export function SignInScreen() {
  const { form, isExpired, chooseGuest } = useSignIn();
  return (
    <LinearGradient colors={colours.signInGradient} style={styles.backdrop}>
      <Screen scroll headerless style={styles.clear} contentStyle={styles.column}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <View style={styles.panel}>
          <Text role="heading" aria-level={1} maxFontSizeMultiplier={1.2} style={styles.title}>
            Social Drawing
          </Text>
          <Text style={styles.note}>{isExpired ? EXPIRED_TEXT : NEWCOMER_TEXT}</Text>
          <CredentialsForm {...form} />
          <Pressable
            role="button"
            disabled={form.isSending}
            onPress={chooseGuest}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <Text style={styles.link}>Continue as guest</Text>
          </Pressable>
        </View>
      </Screen>
    </LinearGradient>
  );
}
