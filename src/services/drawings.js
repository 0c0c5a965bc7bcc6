// Published drawings: the lists that show them, and what can be done to one.
import { api } from './client';

export const listFeed = ({ cursor }) => api.get('/feed', { params: { cursor } });

export const listTagged = ({ tag, cursor }) => api.get('/search', { params: { tag, cursor } });

export const listDrawingsBy = ({ userId, visibility, cursor }) =>
  api.get(`/users/${userId}/drawings`, { params: { visibility, cursor } });

export const fetchDrawing = (id) => api.get(`/drawings/${id}`);

export const fetchBase = (id) => api.get(`/drawings/${id}/base`);

export const postDrawing = (drawing, options) => api.post('/drawings', drawing, options);

export const patchDrawing = ({ id, ...fields }, options) =>
  api.patch(`/drawings/${id}`, fields, options);

export const removeDrawing = (id) => api.delete(`/drawings/${id}`);

// Naming the wanted state, not toggling, means that a repeated call cannot undo a like.
export const postLike = (id, liked, options) =>
  api.post(`/drawings/${id}/like`, { liked }, options);
