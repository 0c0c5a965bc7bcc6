// A grid of published drawings, for search results, a profile and a challenge's entries.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { HIDDEN_LOOK, VISIBILITY_LOOKS } from '../constants/community';
import { colours, sizes, spacing, text } from '../constants/theme';
import { useGridColumns } from '../hooks/useGridColumns';
import { counted } from '../utils/wording';
import { Card } from './Card';
import { columnStyle } from './Column';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { PagedList } from './PagedList';
import { Picture } from './Picture';
import { Row } from './Row';

const DrawingTile = memo(function DrawingTile({ drawing, width }) {
  const navigation = useNavigation();
  const { id, title, artist, hidden, visibility, likeCount } = drawing;
  const limit = hidden ? HIDDEN_LOOK : visibility !== 'public' && VISIBILITY_LOOKS[visibility];
  const spoken = [title, artist.displayName, counted(likeCount, 'like'), limit.label];
  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      style={[styles.tile, { width }]}
      onPress={() => navigation.push('DrawingDetail', { drawingId: id })}
    >
      <Picture thumbKey={drawing.thumbKey} fit="cover" style={styles.picture} />
      <View style={styles.words}>
        <Row style={styles.line}>
          <Text numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {limit ? <Icon name={limit.icon} size={sizes.smallIcon} colour={colours.muted} /> : null}
        </Row>
        <Row style={styles.line}>
          <Text numberOfLines={1} style={styles.artist}>
            {artist.displayName}
          </Text>
          <Icon name="heart-outline" size={text.small.fontSize} colour={colours.muted} />
          <Text style={text.caption}>{likeCount.toLocaleString()}</Text>
        </Row>
      </View>
    </Card>
  );
});

/** `intro` stands in a centred column above the grid's `heading`. */
export function DrawingGrid({ intro, heading, ...listProps }) {
  const { columns, cardWidth, gap } = useGridColumns();
  const header = intro && (
    <>
      <View style={styles.intro}>{intro}</View>
      <Heading>{heading}</Heading>
    </>
  );
  return (
    <PagedList
      // A FlatList cannot change its number of columns.
      key={columns}
      numColumns={columns}
      header={header}
      columnWrapperStyle={{ gap }}
      contentStyle={styles.wide}
      renderItem={({ item }) => <DrawingTile drawing={item} width={cardWidth} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: '100%' },
  intro: { ...columnStyle, gap: spacing.lg, marginBottom: spacing.lg },
  tile: { padding: spacing.sm },
  picture: { aspectRatio: 1 },
  words: { paddingHorizontal: spacing.xs },
  line: { columnGap: spacing.xs },
  title: { ...text.label, flex: 1 },
  artist: { ...text.caption, flex: 1 },
});
