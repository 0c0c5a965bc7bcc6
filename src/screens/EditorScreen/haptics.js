// A light tick under the finger, on the phones that have one.
import { selectionAsync } from 'expo-haptics';

// A phone without a vibrator refuses, and there is nothing to do about that.
export const tick = () => selectionAsync().catch(() => {});
