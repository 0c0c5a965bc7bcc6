// A decorative icon: from Ionicons, or from Material's set for the tools that Ionicons lacks.
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colours, sizes } from '../constants/theme';

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** `filled` swaps an "-outline" icon for its solid twin, as active controls do. */
export function Icon({ name, size = sizes.icon, colour = colours.ink, filled = false, style }) {
  const Family = name in Ionicons.glyphMap ? Ionicons : MaterialCommunityIcons;
  const glyph = filled ? name.replace(/-outline$/, '') : name;
  return <Family aria-hidden name={glyph} size={size} color={colour} style={style} />;
}
