// The box and the button for a reply. It takes text offline too, and keeps it until it is sent.
import { Platform, TextInput } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { OnlineOnly } from '../../../components/OnlineOnly';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { colours } from '../../../constants/theme';
import { styles } from '../styles';

const MOST_ROWS = 4;
const CHARACTERS_PER_ROW = 18;

const rowsFor = (typed) =>
  Math.min(MOST_ROWS, typed.split('\n').length + Math.floor(typed.length / CHARACTERS_PER_ROW));

export function ReplyBox({ form }) {
  const { error, ...input } = form.textField('body');
  // A phone's box grows with its text, and a browser's does not.
  const rows = Platform.select({ web: rowsFor(input.value) });
  return (
    <ActionBar failure={error ?? form.failure}>
      <Row style={styles.replyRow}>
        <TextInput
          multiline
          rows={rows}
          aria-label="Your reply"
          placeholder="Write a reply"
          placeholderTextColor={colours.muted}
          style={styles.reply}
          {...input}
        />
        <OnlineOnly>
          <PillButton label="Reply" loading={form.isSending} onPress={form.submit} />
        </OnlineOnly>
      </Row>
    </ActionBar>
  );
}
