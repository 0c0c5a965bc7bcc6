// One device's line to the server, which a test can cut, and which notes every call that it carries.
import { once } from 'node:events';
import http from 'node:http';

/**
 * `line.onCall(call)` may answer 'drop-request' or 'drop-reply', or `{ afterServer }` to act once
 * the server has answered, before the reply is dropped.
 */
export async function openLine(getServerUrl) {
  const line = { isUp: true, calls: [], onCall: () => null };

  const proxy = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const drop = () => response.destroy();
    if (!line.isUp) return drop();
    const call = `${method} ${url}`;
    line.calls.push(call);
    line.lastToken = headers.authorization?.split(' ')[1] ?? line.lastToken;
    const fate = await line.onCall(call);
    if (fate === 'drop-request') return drop();

    const options = { method, headers, agent: false };
    const onward = http.request(getServerUrl() + url, options, async (reply) => {
      reply.on('error', drop);
      if (!fate) return reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      reply.resume();
      await fate.afterServer?.();
      return drop();
    });
    return request.pipe(onward.on('error', drop));
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  line.url = `http://127.0.0.1:${proxy.address().port}`;
  line.close = () => proxy.close().closeAllConnections();
  return line;
}
