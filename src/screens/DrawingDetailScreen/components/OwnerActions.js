// Tells a drawing's owner who can see it, and lets them edit, unpublish or delete it.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ConfirmedButton } from '../../../components/ConfirmedButton';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Row';
import { ServerButton } from '../../../components/ServerButton';
import { HIDDEN_LOOK, VISIBILITY_LOOKS } from '../../../constants/community';
import {
  useDeleteDrawingMutation,
  useEditDrawingMutation,
} from '../../../store/community/drawings';
import { showToast } from '../../../store/toast';
import { styles } from '../styles';

export function OwnerActions({ drawing }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [editDrawing] = useEditDrawingMutation();
  const [deleteDrawing] = useDeleteDrawingMutation();
  const { id, hidden, visibility, finishChallengeId } = drawing;
  const look = hidden ? HIDDEN_LOOK : VISIBILITY_LOOKS[visibility];
  const closing = finishChallengeId ? ' Its finish challenge closes for good.' : '';

  async function remove() {
    await deleteDrawing(id).unwrap();
    dispatch(showToast('Drawing deleted'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.owner}>
      <Fact icon={look.icon} label={`${look.label}. ${look.hint}`} />
      <Row wrap style={styles.actions}>
        <ServerButton
          label="Edit"
          variant="secondary"
          style={styles.action}
          onPress={() => navigation.navigate('DrawingEdit', { drawing })}
        />
        {visibility === 'private' ? null : (
          <ConfirmedButton
            label="Unpublish"
            style={styles.action}
            question={{
              title: 'Unpublish this drawing?',
              message: `It becomes private, so only you can see it.${closing}`,
            }}
            onConfirm={() => editDrawing({ id, visibility: 'private' }).unwrap()}
          />
        )}
        <ConfirmedButton
          label="Delete"
          style={styles.action}
          question={{
            title: 'Delete this drawing?',
            message: `Its picture and likes are removed for good. Your draft stays.${closing}`,
          }}
          onConfirm={remove}
        />
      </Row>
    </View>
  );
}
