// Runs one piece of work at a time for a button, and shows its failure as a toast.
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/toast';

export function useAttempt() {
  const dispatch = useDispatch();
  const [isBusy, setBusy] = useState(false);
  // State would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function attempt(work) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      dispatch(showToast(error.message));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { attempt, isBusy };
}
