// The client against a small server that answers as each test tells it to.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import Constants from 'expo-constants';
import { cacheFolder } from '../../tests/support/phone/disk';
import { api, beginSession, endSession } from './client';
import { downloadMedia, uploadMedia } from './media';

let server;
let calls;
let answer;
const onExpired = jest.fn();

const refusal = (status, code) => [status, { error: { code, message: `It is ${code}` } }];
const countOf = (url) => calls.filter((call) => call.url === url).length;

beforeAll(async () => {
  server = http.createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray());
    const call = { url: request.url, token: request.headers.authorization?.split(' ')[1], body };
    calls.push(call);
    const [status, reply, type = 'application/json'] = answer(call) ?? [];
    if (!status) return response.destroy();
    response.writeHead(status, { 'Content-Type': type });
    return response.end(type === 'application/json' ? JSON.stringify(reply) : reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  Constants.expoConfig.extra.serverUrl = `http://127.0.0.1:${server.address().port}`;
});

beforeEach(() => {
  calls = [];
  onExpired.mockClear();
  beginSession({ userId: 'me', deviceKey: 'key', token: 'old', onExpired });
});

afterAll(() => server.close().closeAllConnections());

test("a guest, or another account's work, makes no call", async () => {
  await expect(api.get('/feed', { scope: 'other' })).rejects.toMatchObject({ code: 'signed_out' });
  endSession();
  await expect(api.get('/feed')).rejects.toMatchObject({ code: 'signed_out' });
  expect(calls).toEqual([]);
});

test('calls that meet a 401 together share one new token', async () => {
  answer = ({ url, token }) => {
    if (url === '/auth/signin') return [200, { token: 'new' }];
    return token === 'new' ? [200, url] : refusal(401, 'unauthorized');
  };
  expect(await Promise.all([api.get('/a'), api.get('/b')])).toEqual(['/a', '/b']);
  expect([countOf('/auth/signin'), onExpired.mock.calls.length]).toEqual([1, 0]);
});

test('a refused device key ends the session, but an unreachable server does not', async () => {
  answer = ({ url }) => (url === '/auth/signin' ? null : refusal(401, 'unauthorized'));
  await expect(api.get('/a')).rejects.toMatchObject({ isOffline: true });
  expect(onExpired).not.toHaveBeenCalled();

  answer = () => refusal(401, 'unauthorized');
  await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
  await expect(api.get('/later')).rejects.toMatchObject({ code: 'signed_out' });
  expect([onExpired.mock.calls.length, countOf('/later')]).toEqual([1, 0]);
});

test('an upload is retried three times, with the same bytes, and only if asked', async () => {
  const failures = [null, refusal(500, 'server_error'), refusal(429, 'rate_limited')];
  answer = () => failures[(calls.length - 1) % 3];
  const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
  await expect(uploadMedia(view, { key: 'k', retry: true })).rejects.toMatchObject({
    isOffline: true,
  });
  expect(calls.map(({ body }) => [...body])).toEqual(Array(4).fill([2, 3]));

  await expect(uploadMedia(view, { key: 'once' })).rejects.toMatchObject({ status: 500 });
  expect(countOf('/media/once')).toBe(1);
  expect(fs.readdirSync(`${cacheFolder}/uploads`)).toEqual([]);
});

test("a refusal is not retried, and keeps the server's words even in a download", async () => {
  answer = () => refusal(404, 'not_found');
  const expected = { status: 404, code: 'not_found', message: 'It is not_found', isOffline: false };
  await expect(downloadMedia('k', { retry: true })).rejects.toMatchObject(expected);
  expect(calls).toHaveLength(1);
});

test.each([200, 502])("somebody else's page with status %i counts as offline", async (status) => {
  answer = () => [status, '<h1>Welcome to our Wi-Fi</h1>', 'text/html'];
  await expect(api.put('/drafts/1', {})).rejects.toMatchObject({ isOffline: true });
});
