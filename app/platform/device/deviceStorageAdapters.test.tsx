import { createHash } from 'node:crypto';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { CancellationError } from '@/data/core/errors';
import { createStorageServices } from '@/features/storage/createStorageServices';
import { createDeviceStorageAdapters } from './deviceStorageAdapters';

// expo-auth-session is real. The browser, the network and the other native modules are replaced.
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const CLIENT_IDS = {
  dropbox: 'dropbox-key',
  googleDrive: '123-abc.apps.googleusercontent.com',
  oneDrive: 'microsoft-id',
};

beforeEach(() => jest.resetAllMocks());

function createServices(storageClientIds = CLIENT_IDS) {
  Constants.expoConfig = { extra: { storageClientIds } };
  return createStorageServices(createDeviceStorageAdapters(), {});
}

/** Ends the browser step with a redirect that has the request's state and `query`. */
function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    const parameters = new URLSearchParams({ state, ...query });
    return { type: 'success', url: `${redirectUri}?${parameters}` };
  });
}

function createJsonResponse(json) {
  const chunks = [new TextEncoder().encode(JSON.stringify(json))];
  const read = async () => ({ value: chunks.shift() });
  return { status: 200, headers: new Headers(), body: { getReader: () => ({ read }) } };
}

test('signs in with an S256 challenge and exchanges the code with its verifier', async () => {
  redirectWith({ code: 'the-code' });
  fetch
    .mockResolvedValueOnce(createJsonResponse({ access_token: 'a', refresh_token: 'r' }))
    .mockResolvedValueOnce(createJsonResponse({ mail: 'zoe@firm.test' }));

  const result = await createServices().cloudConnectors.oneDrive.signIn();

  const [, tokenRequest] = fetch.mock.calls[0];
  const tokenFields = new URLSearchParams(tokenRequest.body);
  const verifier = tokenFields.get('code_verifier');
  const { searchParams } = new URL(openAuthSessionAsync.mock.calls[0][0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    client_id: CLIENT_IDS.oneDrive,
    redirect_uri: 'pageline://oauth/onedrive',
    response_type: 'code',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  expect(tokenFields.get('code')).toBe('the-code');
  expect(tokenRequest).toMatchObject({ credentials: 'omit', redirect: 'manual' });
  expect(result).toMatchObject({ displayName: 'zoe@firm.test', secret: 'r' });
});

test('reports a closed browser as a cancellation', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  const signIn = createServices().cloudConnectors.dropbox.signIn();

  await expect(signIn).rejects.toBeInstanceOf(CancellationError);
});

test('reports the error that the sign-in page returns', async () => {
  redirectWith({ error: 'access_denied' });

  const signIn = createServices().cloudConnectors.dropbox.signIn();

  await expect(signIn).rejects.toMatchObject({ reason: 'accessDenied' });
});

test('does not exchange a code that comes with another state', async () => {
  redirectWith({ code: 'the-code', state: 'other' });

  const signIn = createServices().cloudConnectors.dropbox.signIn();

  await expect(signIn).rejects.toMatchObject({ reason: 'signInFailed' });
  expect(fetch).not.toHaveBeenCalled();
});

test('signs in to Google on iOS only, with the reversed client id as the scheme', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await createServices()
    .cloudConnectors.googleDrive?.signIn()
    .catch(() => {});

  expect(openAuthSessionAsync.mock.calls.map(([, redirectUri]) => redirectUri)).toEqual(
    Platform.OS === 'ios' ? ['com.googleusercontent.apps.123-abc:/oauthredirect'] : [],
  );
});

test('has no connector for a provider without a client id', () => {
  expect(Object.values(createServices({ dropbox: '' }).cloudConnectors)).toEqual([
    null,
    null,
    null,
  ]);
});

test('is offline only without a connection', () => {
  const listener = jest.fn();
  createServices().networkMonitor.subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.calls[0];
  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: null });
  emitState({ isConnected: false });

  expect(listener.mock.calls.flat()).toEqual([true, true, false]);
});

test('never probes an external host', () => {
  createServices();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('keeps secrets out of backups', async () => {
  await createServices().secretStore.setSecret('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
