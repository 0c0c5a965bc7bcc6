// Profiles, follows and friendships.
import * as friends from '../../services/friends';
import { uploadMedia } from '../../services/media';
import * as people from '../../services/people';
import { profileUpdated } from '../account/session';
import { communityApi, listEndpoint, recordEndpoint, writeEndpoint } from './api';
import { changeCopies } from './copies';

const showProfile = (profile, dispatch) => dispatch(changeCopies('profile', profile.id, profile));

// A friendship decides which of their drawings show.
const friendshipChange = {
  onSaved: showProfile,
  invalidatesTags: (profile, error, { userId }) =>
    error?.isOffline
      ? []
      : ['FriendRequests', { type: 'Profile', id: userId }, { type: 'ArtistDrawings', id: userId }],
};

/** `photo` is a new avatar, null to remove it, or left out to keep it. */
async function saveProfile({ photo, ...fields }) {
  const avatarKey = photo && (await uploadMedia(photo.bytes));
  return people.patchOwnProfile({ ...fields, avatarKey });
}

export const {
  useArtistsNamedInfiniteQuery,
  useProfileQuery,
  useFriendRequestsInfiniteQuery,
  useEditProfileMutation,
  useSetFollowingMutation,
  useAskFriendMutation,
  useAnswerFriendMutation,
  useEndFriendshipMutation,
} = communityApi.injectEndpoints({
  endpoints: (build) => ({
    artistsNamed: listEndpoint(build, people.listNamed),
    profile: recordEndpoint(build, people.fetchProfile, {
      providesTags: (profile, error, id) => [{ type: 'Profile', id }],
    }),
    friendRequests: listEndpoint(build, friends.listFriendRequests, {
      providesTags: ['FriendRequests'],
    }),
    editProfile: writeEndpoint(build, saveProfile, {
      onSaved(user, dispatch) {
        const { id, displayName, bio, avatarKey } = user;
        showProfile({ id, displayName, bio, avatarKey }, dispatch);
        dispatch(profileUpdated(user));
      },
    }),
    setFollowing: writeEndpoint(
      build,
      ({ userId, following }) => (following ? people.putFollow : people.removeFollow)(userId),
      { onSaved: showProfile },
    ),
    askFriend: writeEndpoint(
      build,
      ({ userId }) => friends.postFriendRequest(userId),
      friendshipChange,
    ),
    answerFriend: writeEndpoint(build, friends.postFriendAnswer, friendshipChange),
    endFriendship: writeEndpoint(
      build,
      ({ userId }) => friends.removeFriend(userId),
      friendshipChange,
    ),
  }),
});
