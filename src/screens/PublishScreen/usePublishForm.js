// The Publish form, and the progress of its upload.
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { DRAWING_CHECKS } from '../../components/DrawingFields';
import { useForm } from '../../hooks/useForm';
import { newPublication, publishDraft } from '../../store/community/publishing';

export function usePublishForm({ draftId, preview, onSent }) {
  const dispatch = useDispatch();
  const [publication] = useState(() => newPublication(draftId, preview.artwork));
  const [progress, setProgress] = useState(null);

  // Leaving the screen calls off what has not gone out yet.
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function send({ challenge, ...fields }) {
    const drawing = { ...fields, challengeId: challenge?.id ?? null };
    const watch = { onProgress: setProgress, isWanted: () => isShown.current };
    try {
      return await dispatch(publishDraft(publication, drawing, watch));
    } catch (error) {
      if (error.code !== 'challenge_closed') throw error;
      throw new Error(`${error.message}. Remove the link to publish without it.`);
    } finally {
      setProgress(null);
    }
  }

  const initial = { title: '', tags: '', visibility: 'public', challenge: preview.challenge };
  return { form: useForm({ initial, checks: DRAWING_CHECKS, send, onSent }), progress };
}
