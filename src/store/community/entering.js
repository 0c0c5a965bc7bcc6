// Sets up the draft that an entry to each type of challenge starts from.
import { DEFAULT_CANVAS_SIDE, MIN_CANVAS_SIDE } from '../../../rules/canvas';
import { REFERENCE_OPACITY } from '../../../rules/challenge';
import { askToEnter } from '../../services/challenges';
import { readCachedMedia } from '../../sync/mediaCache';
import { measurePicture } from '../../utils/pictures';
import { selectScope } from '../account/selectors';
import { startDraft } from '../editor';
import { changeCopies } from './copies';
import { startDraftFromBase } from './finishBase';

const BLANK = { width: DEFAULT_CANVAS_SIDE, height: DEFAULT_CANVAS_SIDE, paper: '#ffffff' };

function canvasShapedLike({ width, height }) {
  const scale = DEFAULT_CANVAS_SIDE / Math.max(width, height);
  const fit = (side) => Math.max(MIN_CANVAS_SIDE, Math.round(side * scale));
  return { ...BLANK, width: fit(width), height: fit(height) };
}

/** For a selfie or tracing challenge. Resolves to the id of a draft with the picture as reference. */
export const startTracedEntry = (challenge, bytes) =>
  startDraft({
    ...canvasShapedLike(measurePicture(bytes)),
    challenge,
    reference: { bytes, opacity: REFERENCE_OPACITY[challenge.type] },
  });

const startEntry = (challenge, base) => async (dispatch, getState) => {
  switch (challenge.type) {
    case 'selfie':
      return null;
    case 'finish':
      return dispatch(startDraftFromBase(challenge, base));
    case 'tracing': {
      const bytes = await readCachedMedia(selectScope(getState()), challenge.imageKey);
      return dispatch(startTracedEntry(challenge, bytes));
    }
    default:
      return dispatch(startDraft({ ...BLANK, challenge }));
  }
};

/** Resolves to `{ challenge, draftId }`. A selfie challenge has no draft until its photo is taken. */
export const enterChallenge = (challengeId) => async (dispatch) => {
  const admitted = await askToEnter(challengeId).catch((error) => {
    if (error.code === 'challenge_closed') {
      dispatch(changeCopies('challenge', challengeId, { state: 'closed' }));
    }
    throw error;
  });
  const { id, type, title, prompt, imageKey } = admitted.challenge;
  const challenge = { id, type, title, prompt, imageKey };
  return { challenge, draftId: await dispatch(startEntry(challenge, admitted.base)) };
};
