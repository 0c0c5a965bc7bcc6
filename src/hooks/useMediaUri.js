// The address of a picture on the server, or null until it is on this device.
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline, selectScope } from '../store/account/selectors';
import { cachedMediaUri } from '../sync/mediaCache';

export function useMediaUri(key) {
  const scope = useSelector(selectScope);
  const isOnline = useSelector(selectIsOnline);
  const [found, setFound] = useState(null);
  const uri = found?.scope === scope && found.key === key ? found.uri : null;

  // A picture that failed is asked for again when the server is back.
  useEffect(() => {
    if (!key || uri) return undefined;
    let isWanted = true;
    cachedMediaUri(scope, key).then(
      (address) => isWanted && setFound({ scope, key, uri: address }),
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [scope, key, uri, isOnline]);

  return uri;
}
