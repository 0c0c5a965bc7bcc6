// One drawing in the feed: its artist, picture, title and likes.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { ArtistLink } from '../../../components/ArtistLink';
import { LikeButton } from '../../../components/LikeButton';
import { frameShape, Picture } from '../../../components/Picture';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { timeAgo } from '../../../utils/wording';
import { styles } from '../styles';

export const FeedCard = memo(function FeedCard({ drawing }) {
  const navigation = useNavigation();
  const { id, title, artist } = drawing;
  return (
    <View style={styles.card}>
      <ArtistLink artist={artist} detail={timeAgo(drawing.createdAt)} />
      <Tappable
        label={`${title}, ${artist.displayName}`}
        onPress={() => navigation.navigate('DrawingDetail', { drawingId: id })}
      >
        <Picture thumbKey={drawing.thumbKey} style={frameShape(drawing)} />
      </Tappable>
      <Row>
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <LikeButton drawing={drawing} />
      </Row>
    </View>
  );
});
