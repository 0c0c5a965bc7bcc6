// Challenges and their entries.
import { api } from './client';

export const listChallenges = ({ type, cursor }) =>
  api.get('/challenges', { params: { type, cursor } });

export const fetchChallenge = (id) => api.get(`/challenges/${id}`);

export const listEntries = ({ challengeId, cursor }) =>
  api.get(`/challenges/${challengeId}/entries`, { params: { cursor } });

export const postChallenge = (challenge) => api.post('/challenges', challenge);

/** Asks the server, whose clock decides, whether the challenge still takes entries. */
export const askToEnter = (id) => api.post(`/challenges/${id}/enter`);
