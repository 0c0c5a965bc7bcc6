// Lays out a grid of cards: two columns on a phone, more when the window is wider.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';

const NARROWEST_CARD = 180;

/** The grid is expected to have `padding` at each side and `gap` between its cards. */
export function useGridColumns({ padding = spacing.lg, gap = spacing.md } = {}) {
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().width - insets.left - insets.right - 2 * padding;
  const columns = Math.max(2, Math.floor((room + gap) / (NARROWEST_CARD + gap)));
  return { columns, cardWidth: Math.floor((room + gap) / columns - gap), padding, gap };
}
