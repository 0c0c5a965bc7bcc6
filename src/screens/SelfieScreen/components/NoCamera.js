// Offers a library photo, and the way to allow the camera.
import { Linking, Platform } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { styles } from '../styles';

export function NoCamera({ isDenied, library }) {
  // A page cannot open the browser's settings.
  const canOpenSettings = Platform.OS !== 'web';
  const place = canOpenSettings ? 'Settings' : "your browser's site settings";
  return (
    <EmptyState
      icon="camera-outline"
      title={isDenied ? 'Camera access is off' : 'The camera did not start'}
      hint={`Use a photo from your library${isDenied ? `, or allow the camera in ${place}` : ''}.`}
    >
      <PillButton
        label="Choose a photo"
        style={styles.library}
        loading={library.isBusy}
        onPress={library.choose}
      />
      {isDenied && canOpenSettings ? (
        <PillButton variant="text" label="Open Settings" onPress={() => Linking.openSettings()} />
      ) : null}
    </EmptyState>
  );
}
