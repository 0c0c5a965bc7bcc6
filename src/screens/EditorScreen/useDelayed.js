// False at first, and true once the component has been on screen for a while.
import { useEffect, useState } from 'react';

export function useDelayed(delayMs) {
  const [hasPassed, setHasPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasPassed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasPassed;
}
