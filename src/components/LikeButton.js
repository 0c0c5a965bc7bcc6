// A drawing's heart and like count. Artists cannot like their own, so there it is only a count.
import { StyleSheet, Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { colours, sizes, spacing, text } from '../constants/theme';
import { selectIsOnline, selectScope } from '../store/account/selectors';
import { toggleLike } from '../store/community/drawings';
import { showToast } from '../store/toast';
import { counted } from '../utils/wording';
import { Fact } from './Fact';
import { Icon } from './Icon';
import { OnlineOnly } from './OnlineOnly';
import { selectionProps } from './selectionProps';
import { Tappable } from './Tappable';

export function LikeButton({ drawing }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isOwn = useSelector(selectScope) === drawing.ownerId;
  const { liked, likeCount } = drawing;
  if (isOwn) return <Fact icon="heart-outline" label={counted(likeCount, 'like')} />;

  const toggle = () =>
    dispatch(toggleLike(drawing)).catch((error) => dispatch(showToast(error.message)));
  const colour = liked ? colours.accent : colours.ink;
  return (
    <OnlineOnly>
      <Tappable
        label={`Like, ${counted(likeCount, 'like')}`}
        style={styles.button}
        onPress={toggle}
        {...selectionProps(liked)}
      >
        <Icon name="heart-outline" filled={liked} colour={isOnline ? colour : colours.disabled} />
        <Text style={text.label}>{likeCount.toLocaleString()}</Text>
      </Tappable>
    </OnlineOnly>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: sizes.touch,
    minWidth: sizes.touch + spacing.md,
  },
});
