// Runs a thunk that prepares something for a screen, and gives its result or its failure.
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/** `makeThunk` must keep its identity between renders. */
export function useThunkResult(makeThunk) {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isWanted = true;
    setOutcome({});
    dispatch(makeThunk()).then(
      (result) => isWanted && setOutcome({ result }),
      (error) => isWanted && setOutcome({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [dispatch, makeThunk, tries]);

  return { ...outcome, refresh: () => setTries(tries + 1) };
}
