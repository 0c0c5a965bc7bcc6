// Sign-in: an email and a password, or on to the canvas as a guest.
import { LinearGradient } from 'expo-linear-gradient';
import { Image, Pressable, Text, useWindowDimensions, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { PASSWORD_LENGTH } from '../../../rules/account';
import { Screen } from '../../components/Screen';
import { colours } from '../../constants/theme';
import { useIsSideways } from '../../hooks/useIsSideways';
import { CredentialsForm } from './components/CredentialsForm';
import { styles } from './styles';
import { useSignIn } from './useSignIn';

const EXPIRED_TEXT = 'Please sign in again. Your drafts are safe on this device.';
const NEWCOMER_TEXT = `New here? Signing in makes your account. Use a password of ${PASSWORD_LENGTH.min} or more characters.`;

// Below this height the logo moves beside the name, so that the way in for guests stays in view.
const ROOM_FOR_LOGO = 680;

export function SignInScreen() {
  const { form, isExpired, chooseGuest } = useSignIn();
  const isCompact = useWindowDimensions().height < ROOM_FOR_LOGO;
  const isSideways = useIsSideways();
  return (
    <LinearGradient colors={colours.signInGradient} style={styles.backdrop}>
      <Screen
        scroll
        headerless
        style={styles.clear}
        contentStyle={[styles.column, isSideways && styles.wideColumn]}
      >
        {!isCompact && <Image aria-hidden source={logo} style={styles.logo} />}
        <View style={[styles.panel, isSideways && styles.widePanel]}>
          <View style={[styles.part, isSideways && styles.half]}>
            <View style={styles.name}>
              {isCompact && <Image aria-hidden source={logo} style={styles.smallLogo} />}
              <Text
                role="heading"
                aria-level={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.title, isCompact && styles.smallTitle]}
              >
                Social Drawing
              </Text>
            </View>
            <Text style={styles.note}>{isExpired ? EXPIRED_TEXT : NEWCOMER_TEXT}</Text>
          </View>
          <View style={[styles.part, isSideways && styles.half]}>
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
        </View>
      </Screen>
    </LinearGradient>
  );
}
