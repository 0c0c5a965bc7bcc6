// The account's custom brushes and palette on the server, changed one item at a time.
import { api } from './client';

export async function fetchLibrary(scope) {
  const [{ items }, { colours }] = await Promise.all([
    api.get('/brushes', { scope }),
    api.get('/palette', { scope }),
  ]);
  return { brushes: items.map(({ ownerId, ...brush }) => brush), palette: colours };
}

export const putBrush = (scope, { id, ...brush }) => api.put(`/brushes/${id}`, brush, { scope });

export const deleteBrush = (scope, id) => api.delete(`/brushes/${id}`, { scope });

export const patchPalette = (scope, change) => api.patch('/palette', change, { scope });
