// What a challenge asks for, above its entries.
import { StyleSheet, Text } from 'react-native';
import { ArtistLink } from '../../../components/ArtistLink';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Heading } from '../../../components/Heading';
import { Picture } from '../../../components/Picture';
import { Row } from '../../../components/Row';
import { CHALLENGE_LOOKS } from '../../../constants/community';
import { spacing, text } from '../../../constants/theme';
import { timeLeft } from '../../../utils/wording';

export function ChallengeSummary({ challenge }) {
  const { title, prompt, thumbKey, creator } = challenge;
  const look = CHALLENGE_LOOKS[challenge.type];
  return (
    <Card>
      {thumbKey ? (
        <Picture thumbKey={thumbKey} label={`Picture for ${title}`} style={styles.picture} />
      ) : null}
      <Heading style={text.heading}>{title}</Heading>
      <Row wrap style={styles.facts}>
        <Fact icon={look.icon} label={look.label} />
        <Fact icon="time-outline" label={timeLeft(challenge)} />
      </Row>
      {prompt ? (
        <Text selectable style={text.body}>
          {prompt}
        </Text>
      ) : null}
      <Text style={text.hint}>{look.hint}</Text>
      <ArtistLink artist={creator} detail="Started this challenge" />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
  facts: { columnGap: spacing.lg },
});
