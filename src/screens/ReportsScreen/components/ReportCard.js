// One report, with what was reported and the two ways to settle it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text } from 'react-native';
import { ArtistLink } from '../../../components/ArtistLink';
import { Card } from '../../../components/Card';
import { ConfirmedButton } from '../../../components/ConfirmedButton';
import { Fact } from '../../../components/Fact';
import { Picture } from '../../../components/Picture';
import { Row } from '../../../components/Row';
import { ServerButton } from '../../../components/ServerButton';
import { Tappable } from '../../../components/Tappable';
import { colours, radii, spacing, text } from '../../../constants/theme';
import { useSettleReportMutation } from '../../../store/community/forum';
import { timeAgo } from '../../../utils/wording';

function Target({ report: { targetType, targetId, target } }) {
  const navigation = useNavigation();
  if (!target) return <Text style={text.hint}>This {targetType} is no longer available.</Text>;
  const { author, title, body, thumbKey, threadId } = target;
  const open = () =>
    targetType === 'drawing'
      ? navigation.push('DrawingDetail', { drawingId: targetId })
      : navigation.push('Thread', { threadId: threadId ?? targetId });
  return (
    <>
      {author ? <ArtistLink artist={author} detail="Author" /> : null}
      <Tappable style={styles.target} onPress={open}>
        {thumbKey ? <Picture thumbKey={thumbKey} style={styles.picture} /> : null}
        {title ? <Text style={text.strong}>{title}</Text> : null}
        {body ? <Text style={text.body}>{body}</Text> : null}
      </Tappable>
    </>
  );
}

export function ReportCard({ report }) {
  const [settleReport] = useSettleReportMutation();
  const { id, targetType, reason, createdAt } = report;
  const settle = (verdict) => settleReport({ id, verdict }).unwrap();
  return (
    <Card>
      <Fact icon="flag-outline" label={`Reported ${targetType} · ${timeAgo(createdAt)}`} />
      <Text style={reason ? text.body : text.hint}>{reason || 'No reason given'}</Text>
      <Target report={report} />
      <Row>
        <ServerButton
          label="Dismiss"
          variant="secondary"
          style={styles.action}
          onPress={() => settle('dismiss')}
        />
        <ConfirmedButton
          label="Hide"
          variant="danger"
          style={styles.action}
          question={{ title: `Hide this ${targetType}?`, message: 'This cannot be undone.' }}
          onConfirm={() => settle('hide')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colours.page,
  },
  picture: { height: 200 },
  action: { flex: 1 },
});
