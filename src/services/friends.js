// Friends and friend requests. Each change answers with the other person's profile.
import { api } from './client';

/** Resolves to every friend, as an array. */
export async function listFriends(cursor) {
  const { items, nextCursor } = await api.get('/friends', { params: { cursor } });
  return nextCursor ? [...items, ...(await listFriends(nextCursor))] : items;
}

export const listFriendRequests = ({ cursor }) =>
  api.get('/friend-requests', { params: { cursor } });

export const postFriendRequest = (userId) => api.post(`/friends/${userId}`);

/** `answer` is 'accept' or 'decline'. */
export const postFriendAnswer = ({ userId, answer }) => api.post(`/friends/${userId}/${answer}`);

/** Unfriends, or withdraws a request. */
export const removeFriend = (userId) => api.delete(`/friends/${userId}`);
