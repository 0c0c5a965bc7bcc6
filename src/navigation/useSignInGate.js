// Sends the user to Sign-in on the first launch, and whenever the server has ended their session.
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsExpired, selectNeedsSignIn } from '../store/account/selectors';
import { whenPenIsUp } from '../utils/penActivity';

/** Returns the name of the route to start at. */
export function useSignInGate(navigationRef) {
  const needsSignIn = useSelector(selectNeedsSignIn);
  const isExpired = useSelector(selectIsExpired);
  const [firstRoute] = useState(needsSignIn ? 'SignIn' : 'Tabs');

  useEffect(() => {
    if (!isExpired) return undefined;
    let isActive = true;
    async function showSignIn() {
      await whenPenIsUp();
      if (isActive && navigationRef.isReady()) navigationRef.navigate('SignIn');
    }
    showSignIn();
    // An artist may go back to finish a drawing first, which needs no server.
    const stopWatching = navigationRef.addListener('state', () => {
      if (!['SignIn', 'Editor'].includes(navigationRef.getCurrentRoute().name)) showSignIn();
    });
    return () => {
      isActive = false;
      stopWatching();
    };
  }, [isExpired, navigationRef]);

  return firstRoute;
}
