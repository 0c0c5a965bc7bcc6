// Asks for a library photo. Denied access or an unreadable file ends in a toast.
import { pickPhoto } from '../utils/photos';
import { useAttempt } from './useAttempt';

/** `onChosen(bytes)` may be async, and its failure is shown too. */
export function usePhotoChoice(onChosen) {
  const { attempt, isBusy } = useAttempt();
  const choose = () =>
    attempt(async () => {
      const { bytes, denied, refused } = await pickPhoto();
      if (denied || refused) throw new Error(denied ?? refused);
      if (bytes) await onChosen(bytes);
    });
  return { choose, isBusy };
}
