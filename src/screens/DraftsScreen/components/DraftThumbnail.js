// A draft's picture, read from storage only while its card is near the screen.
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colours, sizes } from '../../../constants/theme';
import { useDraftThumbnail } from '../useDraftThumbnail';

export function DraftThumbnail({ draft, side }) {
  const uri = useDraftThumbnail(draft);
  const square = { width: side, height: side };
  return (
    <View aria-hidden style={[styles.frame, square]}>
      {draft.damaged && (
        <Icon name="alert-circle-outline" size={sizes.emptyIcon} colour={colours.muted} />
      )}
      {uri && (
        <Image testID="draft-thumbnail" source={{ uri }} resizeMode="contain" style={square} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.rule },
});
