// Whether there is room beside the content: a tablet, or any window that lies on its side.
import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

// In a browser, the keyboard can leave an upright phone wider than it is tall.
const NARROWEST_LANDSCAPE = 560;

export function useIsWide() {
  const { width, height } = useWindowDimensions();
  return width >= sizes.tablet || (width > height && width >= NARROWEST_LANDSCAPE);
}
