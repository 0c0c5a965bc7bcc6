// Whether there is room beside the content: a tablet, or any window that lies on its side.
import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export function useIsWide() {
  const { width, height } = useWindowDimensions();
  return width >= sizes.tablet || width > height;
}
