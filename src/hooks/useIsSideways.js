// Whether the window is that of a phone on its side, where height is scarce.
import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';
import { useIsWide } from './useIsWide';

export function useIsSideways() {
  const { height } = useWindowDimensions();
  return useIsWide() && height < sizes.shortWindow;
}
