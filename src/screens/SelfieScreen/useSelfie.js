// Asks for the camera, takes the photo, and starts the entry's draft from it.
import { Camera } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhotoChoice } from '../../hooks/usePhotoChoice';
import { startTracedEntry } from '../../store/community/entering';
import { releasePhoto } from '../../utils/photoCopies';
import { preparePhoto } from '../../utils/photos';

function useCameraAccess() {
  const [access, setAccess] = useState('asking');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('broken'),
    );
  }, []);

  // The artist may come back from Settings with the camera allowed.
  useEffect(() => {
    if (access !== 'denied') return undefined;
    const watch = AppState.addEventListener('change', async (state) => {
      if (state !== 'active') return;
      const permission = await Camera.getCameraPermissionsAsync().catch(() => null);
      if (permission?.granted) setAccess('granted');
    });
    return () => watch.remove();
  }, [access]);

  return [access, setAccess];
}

export function useSelfie({ challenge, onStarted }) {
  const dispatch = useDispatch();
  const camera = useRef(null);
  const [access, setAccess] = useCameraAccess();
  const [isReady, setReady] = useState(false);
  const { attempt, isBusy } = useAttempt();

  const start = async (bytes) => onStarted(await dispatch(startTracedEntry(challenge, bytes)));
  const library = usePhotoChoice(start);

  async function takePhoto() {
    // Browsers have no `mirror`, and take this option in its place.
    const taken = await camera.current.takePictureAsync({ isImageMirror: true }).catch(() => null);
    if (!taken) throw new Error('The camera took no photo. Try again.');
    const { bytes, refused } = await preparePhoto(taken.uri);
    releasePhoto(taken.uri);
    if (refused) throw new Error(refused);
    await start(bytes);
  }

  return {
    access,
    isReady,
    isTaking: isBusy,
    library,
    take: () => attempt(takePhoto),
    cameraProps: {
      ref: camera,
      onCameraReady: () => setReady(true),
      onMountError: () => setAccess('broken'),
    },
  };
}
