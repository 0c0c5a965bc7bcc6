// Tells a screen reader that a button is on, in the words that each platform understands.
import { Platform } from 'react-native';

/** Leave `isOn` undefined for a button that has no such state. */
export const selectionProps = (isOn) =>
  Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };
