// The new challenge's form, which sends only what the chosen type takes.
import {
  checkChallengeMaterial,
  checkChallengeTitle,
  checkChallengeType,
  checkEndsAt,
  checkPrompt,
  TYPES_WITH_IMAGE,
} from '../../../rules/challenge';
import { fieldError, useForm } from '../../hooks/useForm';
import { useCreateChallengeMutation } from '../../store/community/challenges';

const USUAL_DAYS = 7;
const FIELD_OF_MATERIAL = { baseDrawingId: 'base', imageKey: 'photo' };

function daysFromNow(days) {
  const day = new Date();
  day.setDate(day.getDate() + days);
  return day;
}

function checkEndDay(day) {
  if (!day) return { error: 'End date is required' };
  const end = new Date(day);
  end.setHours(23, 59, 59, 999);
  return checkEndsAt(end.toISOString(), Date.now());
}

const CHECKS = {
  type: checkChallengeType,
  title: checkChallengeTitle,
  prompt: checkPrompt,
  endsAt: checkEndDay,
};

export function useChallengeForm({ type, onSent }) {
  const [createChallenge] = useCreateChallengeMutation();

  function send({ base, photo, ...fields }, id) {
    const challenge = {
      ...fields,
      id,
      baseDrawingId: fields.type === 'finish' ? base?.id : undefined,
      photo: TYPES_WITH_IMAGE.includes(fields.type) ? photo : null,
    };
    const { field, error } = checkChallengeMaterial({ ...challenge, imageKey: challenge.photo });
    if (error) throw fieldError(FIELD_OF_MATERIAL[field], error);
    return createChallenge(challenge).unwrap();
  }

  const endsAt = daysFromNow(USUAL_DAYS);
  const initial = { type, title: '', prompt: '', endsAt, base: null, photo: null };
  return useForm({ initial, checks: CHECKS, send, onSent });
}
