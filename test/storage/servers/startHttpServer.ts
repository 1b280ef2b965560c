import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { registerCleanup } from '../../helpers/testData';

/** Serves `requestListener` until the current test ends, and returns the origin. */
export async function listenOnLoopback(requestListener) {
  const server = createServer(requestListener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

/**
 * Starts a loopback server for the current test. `handleRequest` returns `{ status, headers, json,
 * body }`, a function that writes the raw response, or nothing if it does so itself.
 * Each request is kept in `requests`.
 */
export async function startHttpServer(handleRequest) {
  const requests = [];
  const origin = await listenOnLoopback(async (rawRequest, rawResponse) => {
    const { method, headers } = rawRequest;
    const url = new URL(rawRequest.url, `http://${headers.host}`);
    const request = { method, headers, url, body: await text(rawRequest) };
    requests.push(request);
    const reply = await handleRequest(request, rawResponse);
    if (!reply) return;
    if (typeof reply === 'function') return reply(rawResponse);
    rawResponse.statusCode = reply.status ?? 200;
    rawResponse.setHeaders(new Map(Object.entries(reply.headers ?? {})));
    rawResponse.end(reply.json === undefined ? reply.body : JSON.stringify(reply.json));
  });
  return { origin, requests };
}
