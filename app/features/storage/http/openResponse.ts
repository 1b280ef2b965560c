import axios, { type AxiosAdapter } from 'axios';
import { StorageError } from '@/features/storage/StorageError';
import type { Fetch } from '@/platform/storageServices';
import type { HttpRequest, HttpResponse } from './httpTypes';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
// A download takes one or two redirects, so a longer chain is a loop.
const MAX_REDIRECT_COUNT = 5;

export interface StreamedResponse extends Omit<HttpResponse, 'text'> {
  body: ReadableStream<Uint8Array> | null;
}

/** Names a request in an error message. The path and the query are omitted, since they can be signed. */
export function describeRequest({ method, url }: HttpRequest): string {
  return `${method} to ${new URL(url).origin}`;
}

/**
 * On React Native, axios's own adapters hold the whole body in memory, and XMLHttpRequest follows
 * redirects with platform-dependent headers. Expo's fetch streams and supports `redirect: 'manual'`.
 */
function createStreamingAdapter(fetch: Fetch): AxiosAdapter {
  return async (config) => {
    const { status, statusText, headers, body } = await fetch(axios.getUri(config), {
      method: String(config.method).toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal: config.signal as AbortSignal,
      redirect: 'manual',
      // Nextcloud accepts a session cookie in place of the password.
      credentials: 'omit',
    });
    return { status, statusText, headers: Object.fromEntries(headers), data: body, config };
  };
}

async function sendWithoutRedirects(fetch: Fetch, request: HttpRequest): Promise<StreamedResponse> {
  const { status, headers, data } = await axios.request<StreamedResponse['body']>({
    adapter: createStreamingAdapter(fetch),
    method: request.method,
    url: request.url,
    params: request.params,
    // no-store asks iOS to keep testimony out of its URL cache.
    headers: { Accept: '*/*', 'Cache-Control': 'no-store', ...request.headers },
    data: request.body,
    signal: request.signal,
    responseType: 'stream',
  });
  return {
    status,
    headers: { ...headers } as HttpResponse['headers'],
    url: request.url,
    body: data,
  };
}

function getRedirectedRequest(request: HttpRequest, location: string): HttpRequest {
  const currentUrl = new URL(request.url);
  const nextUrl = new URL(location, currentUrl);
  const nextRequest = { ...request, url: nextUrl.href, params: undefined };
  if (nextUrl.origin === currentUrl.origin) return nextRequest;
  // Only a download may leave the origin, without its headers, and never from HTTPS to HTTP.
  if (request.method === 'GET' && nextUrl.protocol === currentUrl.protocol) {
    return { ...nextRequest, headers: undefined };
  }
  throw new StorageError(
    'redirected',
    `${describeRequest(request)} was redirected to ${nextUrl.origin}`,
  );
}

/** Sends a request and follows redirects. Resolves when the final reply's headers arrive. */
export async function openResponse(fetch: Fetch, request: HttpRequest): Promise<StreamedResponse> {
  let currentRequest = request;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await sendWithoutRedirects(fetch, currentRequest);
    const { location } = response.headers;
    if (REDIRECT_STATUSES.includes(response.status) && location) {
      currentRequest = getRedirectedRequest(currentRequest, location);
      continue;
    }
    // The credentials were not sent to this origin, so its refusal does not make them expired.
    if ([401, 403].includes(response.status) && currentRequest.headers !== request.headers) {
      throw new StorageError(
        'forbidden',
        `redirected ${describeRequest(currentRequest)} returned status ${response.status}`,
      );
    }
    return response;
  }
  throw new StorageError(
    'redirected',
    `${describeRequest(request)} had more than ${MAX_REDIRECT_COUNT} redirects`,
  );
}
