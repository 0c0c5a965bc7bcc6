// Reporting a drawing, thread or post, and the moderators' queue.
import { api } from './client';

export const postReport = (report) => api.post('/reports', report);

export const listReports = ({ cursor }) => api.get('/reports', { params: { cursor } });

/** `verdict` is 'hide' or 'dismiss'. */
export const postVerdict = ({ id, verdict }) => api.post(`/reports/${id}/${verdict}`);
