// Drafts on the server: their records, edit locks and collaborators. Each call names its account.
import { api } from './client';

const draftUrl = (id) => `/drafts/${id}`;

/** Every draft of the account, own and shared, without layers. */
export async function listRemoteDrafts(scope) {
  const drafts = [];
  let cursor;
  do {
    const page = await api.get('/drafts', { scope, params: { cursor } });
    drafts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return drafts;
}

export const fetchDraft = (scope, id) => api.get(draftUrl(id), { scope });

export const putDraft = (scope, id, save) => api.put(draftUrl(id), save, { scope });

export const deleteRemoteDraft = (scope, id, baseRevision) =>
  api.delete(draftUrl(id), { scope, params: { baseRevision } });

export const takeLock = (scope, id) => api.post(`${draftUrl(id)}/lock`, undefined, { scope });

export const releaseLock = (scope, id) => api.delete(`${draftUrl(id)}/lock`, { scope });

export const putCollaborator = (scope, id, userId) =>
  api.put(`${draftUrl(id)}/collaborators/${userId}`, undefined, { scope });

export const deleteCollaborator = (scope, id, userId) =>
  api.delete(`${draftUrl(id)}/collaborators/${userId}`, { scope });

const GONE_CAUSES = { deleted: 'deleted', not_found: 'unshared' };

/** 'deleted' or 'unshared' if the error says that a draft is out of reach for good. */
export const goneCause = (error) => GONE_CAUSES[error.code];
