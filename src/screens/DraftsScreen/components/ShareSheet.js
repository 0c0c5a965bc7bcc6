// Who draws on a draft. Its owner invites friends here, and removes them.
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_COLLABORATORS } from '../../../../rules/sharing';
import { Avatar } from '../../../components/Avatar';
import { Heading } from '../../../components/Heading';
import { OnlineOnly } from '../../../components/OnlineOnly';
import { Pending } from '../../../components/Pending';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { SignInPrompt } from '../../../components/SignInPrompt';
import { sizes, text } from '../../../constants/theme';
import { useAttempt } from '../../../hooks/useAttempt';
import { useThunkResult } from '../../../hooks/useThunkResult';
import { selectDraftSync, selectUser } from '../../../store/account/selectors';
import { loadFriends, removeCollaborator } from '../../../store/account/sharing';
import { InviteQuestion } from './InviteQuestion';

function Person({ artist, note, action, ...buttonProps }) {
  return (
    <Row style={styles.person}>
      <Avatar artist={artist} />
      <Text numberOfLines={1} style={styles.name}>
        {artist.displayName}
      </Text>
      {note ? <Text style={text.hint}>{note}</Text> : null}
      {action ? (
        <OnlineOnly>
          <PillButton
            label={action}
            accessibilityLabel={`${action} ${artist.displayName}`}
            {...buttonProps}
          />
        </OnlineOnly>
      ) : null}
    </Row>
  );
}

function FriendsToInvite({ collaborators, onInvite }) {
  const { result: friends, ...remote } = useThunkResult(loadFriends);
  if (collaborators.length >= MAX_COLLABORATORS) {
    return <Text style={text.hint}>A draft can have {MAX_COLLABORATORS} friends at most.</Text>;
  }
  if (!friends) return <Pending remote={remote} />;
  const others = friends.filter((friend) => !collaborators.some(({ id }) => id === friend.id));
  if (others.length === 0) {
    return (
      <Text style={text.hint}>
        To invite someone, find them in Search and add them as a friend.
      </Text>
    );
  }
  return others.map((friend) => (
    <Person key={friend.id} artist={friend} action="Invite" onPress={() => onInvite(friend)} />
  ));
}

function People({ draft, user }) {
  const dispatch = useDispatch();
  const {
    isOwner,
    owner,
    collaborators = [],
  } = useSelector((state) => selectDraftSync(state, draft.id));
  const [invitee, setInvitee] = useState(null);
  const { attempt, isBusy } = useAttempt();
  return (
    <>
      <Text style={text.hint}>Everyone here can draw on this draft, one person at a time.</Text>
      <Person artist={isOwner ? user : owner} note="Owner" />
      {collaborators.map((artist) => (
        <Person
          key={artist.id}
          artist={artist}
          action={isOwner && 'Remove'}
          variant="secondary"
          disabled={isBusy}
          onPress={() => attempt(() => dispatch(removeCollaborator(draft.id, artist.id)))}
        />
      ))}
      {isOwner && <Heading style={text.strong}>Invite a friend</Heading>}
      {isOwner && <FriendsToInvite collaborators={collaborators} onInvite={setInvitee} />}
      {invitee && (
        <InviteQuestion
          key={draft.version}
          draftId={draft.id}
          friend={invitee}
          onClose={() => setInvitee(null)}
        />
      )}
    </>
  );
}

export function ShareSheet({ draft, onClose }) {
  const user = useSelector(selectUser);
  return (
    <Sheet visible title="Draw together" onClose={onClose}>
      {user ? (
        <People draft={draft} user={user} />
      ) : (
        <SignInPrompt reason="Sign in to draw with friends" />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  person: { minHeight: sizes.touch },
  name: { ...text.body, flex: 1 },
});
