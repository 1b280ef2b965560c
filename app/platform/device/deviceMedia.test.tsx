import { createVideoPlayer } from 'expo-video';
import { deviceMedia } from './deviceMedia';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

/** Installs a fake native player. `emitLoadEvents` runs after `replaceAsync` has resolved. */
function mockPlayer(emitLoadEvents = () => {}) {
  const subscriptions = new Set();
  const player = {
    status: 'idle',
    duration: 0,
    playing: false,
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    emit: (name, payload) =>
      [...subscriptions].forEach(
        ({ eventName, listener }) => eventName === name && listener(payload),
      ),
    replaceAsync: async () => void setTimeout(() => emitLoadEvents(player)),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

const emitTracks = (player, availableVideoTracks, videoSource = { uri: 'file:///a.mp4' }) =>
  player.emit('sourceLoad', { videoSource, availableVideoTracks });

function emitStatus(player, status) {
  Object.assign(player, { status, duration: 61.5 });
  player.emit('statusChange', { status });
}

test.each([
  ['a video', [{ isSupported: true }], { durationMs: 61_500, hasVideo: true }],
  ['an audio file', [], { durationMs: 61_500, hasVideo: false }],
  ['a video without a decoder', [{ isSupported: false }], null],
])(
  'probing %s returns its details and releases the player',
  async (_name, tracks, expectedInfo) => {
    const player = mockPlayer(() => {
      emitTracks(player, tracks);
      emitStatus(player, 'readyToPlay');
    });
    expect(await deviceMedia.probeFile('file:///a.mp4')).toEqual(expectedInfo);
    expect(player.release).toHaveBeenCalled();
  },
);

test('probing waits for tracks that follow the status, and ignores those of the empty source', async () => {
  mockPlayer((player) => {
    emitTracks(player, [], null);
    emitStatus(player, 'readyToPlay');
    emitTracks(player, [{ isSupported: true }]);
  });
  expect(await deviceMedia.probeFile('file:///a.mp4')).toMatchObject({ hasVideo: true });
});

test('probing a file that fails to load gives null', async () => {
  mockPlayer((player) => emitStatus(player, 'error'));
  expect(await deviceMedia.probeFile('file:///a.mp4')).toBeNull();
});

test('a rate that is chosen while paused is set only on play, since it would start iOS’s player', () => {
  const nativePlayer = mockPlayer();
  const player = deviceMedia.createPlayer({});
  player.setRate(2);
  const pausedRate = nativePlayer.playbackRate;
  player.play();
  expect([pausedRate, nativePlayer.playbackRate]).toEqual([1, 2]);
});

test('times are converted between seconds and milliseconds', () => {
  const nativePlayer = mockPlayer();
  const onTime = jest.fn();
  deviceMedia.createPlayer({ onTime }).seek(4950);
  nativePlayer.emit('timeUpdate', { currentTime: nativePlayer.currentTime });
  expect([nativePlayer.currentTime, onTime.mock.lastCall[0]]).toEqual([4.95, 4950]);
});

test('a released player is not called again', () => {
  const nativePlayer = mockPlayer();
  const player = deviceMedia.createPlayer({});
  player.release();
  nativePlayer.pause.mockClear();
  player.pause();
  expect(nativePlayer.pause).not.toHaveBeenCalled();
});
