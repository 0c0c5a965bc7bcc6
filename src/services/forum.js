// Forum threads and their posts.
import { api } from './client';

export const listThreads = ({ cursor }) => api.get('/threads', { params: { cursor } });

export const fetchThread = (id) => api.get(`/threads/${id}`);

export const listPosts = ({ threadId, cursor }) =>
  api.get(`/threads/${threadId}/posts`, { params: { cursor } });

export const postThread = (thread) => api.post('/threads', thread);

export const postReply = ({ threadId, ...post }) => api.post(`/threads/${threadId}/posts`, post);
