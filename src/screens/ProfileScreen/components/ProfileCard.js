// An artist's avatar, name, counts and bio.
import { Text, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { Row } from '../../../components/Row';
import { text } from '../../../constants/theme';
import { counted } from '../../../utils/wording';
import { styles } from '../styles';

const AVATAR_SIDE = 72;

export function ProfileCard({ profile, children }) {
  const { displayName, bio, followerCount, followingCount } = profile;
  return (
    <Card style={styles.card}>
      <Row style={styles.identity}>
        <Avatar artist={profile} size={AVATAR_SIDE} />
        <View style={styles.words}>
          <Heading style={text.heading}>{displayName}</Heading>
          {followerCount === undefined ? null : (
            <Row wrap style={styles.counts}>
              <Text style={text.hint}>{counted(followerCount, 'follower')}</Text>
              <Text style={text.hint}>{counted(followingCount, 'following', 'following')}</Text>
            </Row>
          )}
        </View>
      </Row>
      {bio ? (
        <Text selectable style={text.body}>
          {bio}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
