// Where the artist's own profile leads.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { LinkRow } from '../../../components/LinkRow';
import { OnlineOnly } from '../../../components/OnlineOnly';
import { styles } from '../styles';

export function OwnLinks({ profile }) {
  const { navigate } = useNavigation();
  return (
    <View style={styles.section}>
      <OnlineOnly>
        <LinkRow
          icon="create-outline"
          title="Edit profile"
          onPress={() => navigate('ProfileEdit', { profile })}
        />
      </OnlineOnly>
      <LinkRow icon="settings-outline" title="Account" onPress={() => navigate('Account')} />
      {profile.isModerator ? (
        <LinkRow icon="flag-outline" title="Reports queue" onPress={() => navigate('Reports')} />
      ) : null}
    </View>
  );
}
