// The profile to show. One's own is always there, so that Account can be reached offline.
import { useSelector } from 'react-redux';
import { useRemoteRecord } from '../../hooks/useRemote';
import { selectUser } from '../../store/account/selectors';
import { useProfileQuery } from '../../store/community/people';

export function useProfile(userId) {
  const user = useSelector(selectUser);
  const remote = useRemoteRecord(useProfileQuery, 'profile', userId);
  const isOwn = user?.id === userId;
  return { profile: remote.record ?? (isOwn ? user : null), isOwn, remote };
}
