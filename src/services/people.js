// Artists' profiles, and following them.
import { api } from './client';

export const listNamed = ({ name }) => api.get('/users', { params: { name } });

export const fetchProfile = (userId) => api.get(`/users/${userId}`);

export const patchOwnProfile = (fields) => api.patch('/me', fields);

export const putFollow = (userId) => api.put(`/users/${userId}/follow`);

export const removeFollow = (userId) => api.delete(`/users/${userId}/follow`);
