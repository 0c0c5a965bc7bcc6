// Challenges and their entries.
import * as service from '../../services/challenges';
import { uploadMedia } from '../../services/media';
import { communityApi, listEndpoint, recordEndpoint, writeEndpoint } from './api';
import { addCopy } from './copies';

async function saveChallenge({ photo, ...fields }) {
  const imageKey = photo ? await uploadMedia(photo.bytes) : undefined;
  return service.postChallenge({ ...fields, imageKey });
}

export const {
  useChallengesInfiniteQuery,
  useChallengeQuery,
  useEntriesInfiniteQuery,
  useCreateChallengeMutation,
} = communityApi.injectEndpoints({
  endpoints: (build) => ({
    challenges: listEndpoint(build, service.listChallenges),
    challenge: recordEndpoint(build, service.fetchChallenge),
    entries: listEndpoint(build, service.listEntries),
    createChallenge: writeEndpoint(build, saveChallenge, {
      onSaved: (challenge, dispatch) => dispatch(addCopy('challenge', challenge)),
    }),
  }),
});
