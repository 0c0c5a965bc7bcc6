// Takes the selfie that an entry is drawn over, or a library photo when there is no camera.
import { CameraView } from 'expo-camera';
import { Text, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ActionBar } from '../../components/ActionBar';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { NoCamera } from './components/NoCamera';
import { styles } from './styles';
import { useSelfie } from './useSelfie';

export function SelfieScreen({ navigation, route }) {
  const selfie = useSelfie({
    challenge: route.params.challenge,
    onStarted: (draftId) => navigation.isFocused() && navigation.replace('Editor', { draftId }),
  });
  const { access, library } = selfie;

  if (access === 'denied' || access === 'broken') {
    return (
      <Screen scroll>
        <NoCamera isDenied={access === 'denied'} library={library} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.stage}>
        {access === 'granted' ? (
          <CameraView mirror facing="front" style={styles.camera} {...selfie.cameraProps} />
        ) : (
          <ActivityIndicator aria-label="Waiting for the camera" />
        )}
      </View>
      <ActionBar>
        <Text style={styles.note}>The photo is left out of what you publish.</Text>
        <PillButton
          icon="camera"
          label="Take photo"
          disabled={!selfie.isReady}
          loading={selfie.isTaking}
          onPress={selfie.take}
        />
      </ActionBar>
    </Screen>
  );
}
