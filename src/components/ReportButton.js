// The flag that reports someone else's drawing, thread or post.
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { colours } from '../constants/theme';
import { selectScope } from '../store/account/selectors';
import { OnlineOnly } from './OnlineOnly';
import { RoundButton } from './RoundButton';

export function ReportButton({ targetType, targetId, authorId }) {
  const navigation = useNavigation();
  if (useSelector(selectScope) === authorId) return null;
  return (
    <OnlineOnly>
      <RoundButton
        icon="flag-outline"
        label={`Report ${targetType}`}
        colour={colours.muted}
        onPress={() => navigation.navigate('ReportCreate', { targetType, targetId })}
      />
    </OnlineOnly>
  );
}
