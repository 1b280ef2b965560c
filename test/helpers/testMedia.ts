import { TIME_UPDATE_INTERVAL_MS } from '@/platform/media';

const MP4_HEADER = '\0\0\0\x18ftypisom\0\0\0\0';

/** Returns a file with the signature of an MP4, which states its `mediaInfo` for the fake probe. */
export function buildMediaBytes(durationMs, hasVideo = true) {
  return new TextEncoder().encode(MP4_HEADER + JSON.stringify({ durationMs, hasVideo }));
}

/**
 * A player whose time moves only with `advance`. As on a device, a seek takes `seekUpdateCount`
 * updates, during which playback continues at the old position.
 */
function createTestPlayer(probeFile, listener) {
  let durationMs = 0;
  let pendingSeek = null;
  const player = {
    uri: null,
    timeMs: 0,
    rate: 1,
    isPlaying: false,
    isMuted: false,
    isReleased: false,
    seekUpdateCount: 3,
    /** `{ uri, startMs, endMs }` for each update that played with sound. */
    audibleSpans: [],
    async load(uri) {
      pendingSeek = null;
      Object.assign(player, { uri, timeMs: 0, isPlaying: false });
      ({ durationMs } = await probeFile(uri));
    },
    seek: (timeMs) => void (pendingSeek = { timeMs, updateCount: player.seekUpdateCount }),
    play: () => void (player.isPlaying = true),
    pause: () => void (player.isPlaying = false),
    setMuted: (isMuted) => void (player.isMuted = isMuted),
    setRate: (rate) => void (player.rate = rate),
    release: () => void Object.assign(player, { isPlaying: false, isReleased: true }),
    View: () => null,
    listener,
    async advance(elapsedMs) {
      for (let timeMs = 0; timeMs < elapsedMs; timeMs += TIME_UPDATE_INTERVAL_MS) {
        await player.loading;
        await Promise.resolve();
        if (pendingSeek && pendingSeek.updateCount-- === 0) {
          player.timeMs = pendingSeek.timeMs;
          pendingSeek = null;
        }
        if (player.isPlaying) {
          const startMs = player.timeMs;
          player.timeMs = Math.min(durationMs, startMs + TIME_UPDATE_INTERVAL_MS * player.rate);
          const span = { uri: player.uri, startMs, endMs: player.timeMs };
          if (!player.isMuted) player.audibleSpans.push(span);
        }
        listener.onTime(player.timeMs);
        if (player.isPlaying && player.timeMs === durationMs && !pendingSeek) {
          player.isPlaying = false;
          listener.onFileEnd();
        }
      }
    },
  };
  const { load } = player;
  player.load = (uri) => (player.loading = load(uri));
  return player;
}

export function createTestMedia(fileSystem) {
  async function probeFile(uri) {
    const text = new TextDecoder().decode(await fileSystem.readBytes(uri));
    return text.startsWith(`${MP4_HEADER}{`) ? JSON.parse(text.slice(MP4_HEADER.length)) : null;
  }
  const media = {
    probeFile,
    /** The latest player. */
    player: null,
    createPlayer: (listener) => (media.player = createTestPlayer(probeFile, listener)),
  };
  return media;
}
