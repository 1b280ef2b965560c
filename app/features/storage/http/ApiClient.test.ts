import { CancellationError, getUserMessage } from '@/data/core/errors';
import { t } from '@/i18n';
import { ApiClient } from './ApiClient';
import { IDLE_TIMEOUT_MS } from './sendRequest';

// These tests need a simulated clock, so they replace the socket and the disk too.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

const REQUEST = { method: 'GET', url: 'https://storage.test/file' };

function createClient(fetch, writer = {}) {
  const files = new Set();
  const fileSystem = {
    openWriter: async (uri) => {
      files.add(uri);
      return { write: async () => {}, close: async () => {}, ...writer };
    },
    deleteFile: async (uri) => files.delete(uri),
  };
  const client = new ApiClient(
    { fetch, fileSystem, idleTimeoutMs: IDLE_TIMEOUT_MS },
    { baseUrls: [REQUEST.url], getFailureReason: () => null },
    { getAuthorization: async () => 'Bearer token' },
  );
  return { client, files };
}

/** Returns a fetch whose body delivers one byte after each of `delaysMs`. */
function createSlowFetch(delaysMs, headers = {}) {
  return jest.fn(async (_url, { signal }) => {
    const remainingDelays = [...delaysMs];
    const read = () =>
      new Promise((resolve, reject) => {
        if (remainingDelays.length === 0) resolve({ done: true });
        setTimeout(() => resolve({ value: new Uint8Array(1) }), remainingDelays.shift());
        signal.onabort = () => reject(signal.reason);
      });
    return { status: 200, headers: new Headers(headers), body: { getReader: () => ({ read }) } };
  });
}

/** Returns a fetch that answers with each of `replies`, then with 200, and records each request's time. */
function createScriptedFetch(...replies) {
  const startTime = Date.now();
  const requestTimes = [];
  const fetch = async () => {
    requestTimes.push(Date.now() - startTime);
    return new Response(null, replies.shift());
  };
  return { fetch, requestTimes };
}

/** Runs the clock until `promise` settles, and returns its value or its error. */
async function runUntilSettled(promise) {
  const outcome = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

function downloadFile(client, { listedSize = null, onProgress, signal } = {}) {
  const downloadTarget = { uri: 'file', file: { size: listedSize }, onProgress };
  return runUntilSettled(client.send({ ...REQUEST, signal, downloadTarget }));
}

describe('download', () => {
  test('completes when it is slow but never idle for 30 seconds', async () => {
    const fetch = createSlowFetch([29_000, 29_000, 29_000, 29_000], { 'Content-Length': 4 });
    const onProgress = jest.fn();

    expect(await downloadFile(createClient(fetch).client, { onProgress })).toHaveProperty('status');
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('times out after 30 seconds without progress', async () => {
    const { client, files } = createClient(createSlowFetch([1000, 31_000]));

    expect(await downloadFile(client)).toMatchObject({ reason: 'timeout' });
    expect(files.size).toBe(0);
  });

  test('stops midway on cancellation', async () => {
    const { client, files } = createClient(createSlowFetch([1000, 1000, 1000]));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 1500);

    const outcome = await downloadFile(client, { signal: controller.signal });

    expect(outcome).toBeInstanceOf(CancellationError);
    expect(files.size).toBe(0);
  });

  test.each([
    [{ 'Content-Length': 3 }, null],
    [{}, 3],
  ])('fails if it ends early, with headers %j and listed size %s', async (headers, listedSize) => {
    const { client, files } = createClient(createSlowFetch([0, 0], headers));

    const outcome = await downloadFile(client, { listedSize });

    expect(outcome).toMatchObject({ reason: 'incompleteDownload' });
    expect(files.size).toBe(0);
  });

  test('reports a full disk as such and ends the transfer', async () => {
    const fetch = createSlowFetch([0, 0]);
    const write = () => Promise.reject(new Error('ENOSPC: no space left on device'));
    const { client, files } = createClient(fetch, { write });

    expect(getUserMessage(await downloadFile(client))).toBe(t('common.errors.diskFull'));
    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
    expect(files.size).toBe(0);
  });
});

describe('rate limit', () => {
  test.each([
    ['7', 7000],
    ['1.5', 1500],
    ['Thu, 01 Jan 1970 00:00:20 GMT', 20_000],
  ])('waits for Retry-After %s', async (retryAfter, expectedDelayMs) => {
    jest.setSystemTime(0);
    const reply = { status: 429, headers: { 'Retry-After': retryAfter } };
    const { fetch, requestTimes } = createScriptedFetch(reply);

    await runUntilSettled(createClient(fetch).client.send(REQUEST));

    expect(requestTimes).toEqual([0, expectedDelayMs]);
  });

  test('backs off exponentially without Retry-After, then fails', async () => {
    const { fetch, requestTimes } = createScriptedFetch(...Array(9).fill({ status: 429 }));

    const outcome = await runUntilSettled(createClient(fetch).client.send(REQUEST));

    expect(outcome).toMatchObject({ reason: 'rateLimited' });
    expect(requestTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test('tells the user the duration of a long Retry-After', async () => {
    const { fetch } = createScriptedFetch({ status: 429, headers: { 'Retry-After': '300' } });

    const error = await runUntilSettled(createClient(fetch).client.send(REQUEST));

    expect(getUserMessage(error)).toContain('in 5 minutes');
  });

  test('sends no request until a long Retry-After has elapsed', async () => {
    const reply = { status: 429, headers: { 'Retry-After': '300' } };
    const { fetch, requestTimes } = createScriptedFetch(reply);
    const { client } = createClient(fetch);

    await runUntilSettled(client.send(REQUEST));
    await runUntilSettled(client.send(REQUEST));
    jest.advanceTimersByTime(300_000);
    await runUntilSettled(client.send(REQUEST));

    expect(requestTimes).toEqual([0, 300_000]);
  });

  test('stops waiting on cancellation', async () => {
    const { fetch, requestTimes } = createScriptedFetch({ status: 429 });
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 500);

    const request = createClient(fetch).client.send({ ...REQUEST, signal: controller.signal });

    expect(await runUntilSettled(request)).toBeInstanceOf(CancellationError);
    expect(requestTimes).toEqual([0]);
  });
});

test.each([
  ['The certificate for this server is invalid.', 'untrustedCertificate'],
  ['An SSL error has occurred and a secure connection cannot be made.', 'untrustedCertificate'],
  ['CertPathValidatorException: Trust anchor for certification path', 'untrustedCertificate'],
  ['Hostname nas.local not verified', 'untrustedCertificate'],
  ['Read error: ssl=0x7a: I/O error during system call, Connection reset', 'unreachable'],
  ['The Internet connection appears to be offline.', 'unreachable'],
])('classifies the native error "%s" as %s', async (message, reason) => {
  const { client } = createClient(() => Promise.reject(new Error(`fetch failed: ${message}`)));

  expect(await runUntilSettled(client.send(REQUEST))).toMatchObject({ reason });
});

test('does not follow a redirect from HTTPS to HTTP', async () => {
  const reply = { status: 302, headers: { Location: 'http://storage.test/file' } };
  const { fetch, requestTimes } = createScriptedFetch(reply);

  expect(await downloadFile(createClient(fetch).client)).toMatchObject({ reason: 'redirected' });
  expect(requestTimes).toHaveLength(1);
});
