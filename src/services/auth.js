// Signing in and out, and the account's own record.
import { api } from './client';
import { send } from './transport';

export const requestSignIn = (credentials) =>
  send({ method: 'post', url: '/auth/signin', data: credentials });

export const requestSignOut = () => api.post('/auth/signout');

export const fetchOwnUser = (scope) => api.get('/me', { scope });

export const requestPasswordChange = (passwords) => api.post('/me/password', passwords);

export const requestAccountDeletion = (password) => api.delete('/me', { data: { password } });

export const askHealth = () => send({ method: 'get', url: '/health' });
