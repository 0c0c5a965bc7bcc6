// The address of a stored draft's picture, or null until it has been read.
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadThumbnail } from '../../store/drafts';

export function useDraftThumbnail(draft) {
  const dispatch = useDispatch();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadThumbnail(draft)).then((loaded) => isCurrent && setUri(loaded));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, draft]);

  return uri;
}
