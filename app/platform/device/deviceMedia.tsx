import { withTimeout } from 'es-toolkit';
import { createVideoPlayer, VideoView, type VideoPlayer, type VideoTrack } from 'expo-video';
import { StyleSheet } from 'react-native';
import {
  TIME_UPDATE_INTERVAL_MS,
  type MediaInfo,
  type MediaListener,
  type MediaPlayer,
  type MediaServices,
} from '@/platform/media';

// A local file loads within a second. iOS reports neither success nor failure for some damaged ones.
const LOAD_TIMEOUT_MS = 20_000;

/**
 * Returns the file's video tracks once it can be played. `replaceAsync` resolves before that, and
 * `sourceLoad` and the status `readyToPlay` arrive in either order.
 */
async function loadSource(player: VideoPlayer, uri: string): Promise<VideoTrack[]> {
  const subscriptions: { remove(): void }[] = [];
  const pendingLoad = new Promise<VideoTrack[]>((resolve, reject) => {
    let tracks: VideoTrack[] | null = null;
    const resolveIfReady = (): void => {
      if (tracks && player.status === 'readyToPlay') resolve(tracks);
    };
    subscriptions.push(
      player.addListener('sourceLoad', ({ videoSource, availableVideoTracks }) => {
        // iOS also reports the empty source with which the player was created.
        if (!videoSource) return;
        tracks = availableVideoTracks;
        resolveIfReady();
      }),
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'error') reject(new Error(`Cannot load uri ${uri}: ${error?.message}`));
        else resolveIfReady();
      }),
    );
    player.replaceAsync({ uri }).catch(reject);
  });
  try {
    return await withTimeout(() => pendingLoad, LOAD_TIMEOUT_MS);
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function probeFile(uri: string): Promise<MediaInfo | null> {
  const player = createVideoPlayer(null);
  try {
    const tracks = await loadSource(player, uri).catch(() => null);
    if (!tracks) return null;
    const hasVideo = tracks.length > 0;
    const durationMs = Math.round(player.duration * 1000);
    // Without a video decoder, Android plays the audio and reports no error.
    const hasDecoder = !hasVideo || tracks.some(({ isSupported }) => isSupported);
    return hasDecoder && durationMs > 0 ? { durationMs, hasVideo } : null;
  } finally {
    player.release();
  }
}

function createPlayer(listener: MediaListener): MediaPlayer {
  const player = createVideoPlayer(null);
  // Android's default is false, which would change the witness's voice with the speed.
  player.preservesPitch = true;
  // AirPlay would show the video without the views that the app draws over it, such as the legend.
  player.allowsExternalPlayback = false;
  // With the default, muting between clips would hand the audio session to other apps.
  player.audioMixingMode = 'doNotMix';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
  let playbackRate = 1;
  const subscriptions = [
    player.addListener('timeUpdate', ({ currentTime }) => listener.onTime(currentTime * 1000)),
    player.addListener('playingChange', ({ isPlaying }) => listener.onPlayingChange(isPlaying)),
    player.addListener('playToEnd', () => listener.onFileEnd()),
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error')
        listener.onError(new Error(`Playback failed with error ${error?.message}`));
    }),
  ];
  // A released native player throws, and effects clean up in no guaranteed order.
  let activePlayer: VideoPlayer | null = player;
  return {
    async load(uri) {
      activePlayer?.pause();
      if (activePlayer) await loadSource(activePlayer, uri);
    },
    seek(timeMs) {
      if (activePlayer) activePlayer.currentTime = timeMs / 1000;
    },
    play() {
      if (activePlayer) activePlayer.playbackRate = playbackRate;
      activePlayer?.play();
    },
    pause: () => activePlayer?.pause(),
    setMuted(isMuted) {
      if (activePlayer) activePlayer.muted = isMuted;
    },
    setRate(rate) {
      playbackRate = rate;
      // On iOS, setting the rate starts a paused player.
      if (activePlayer?.playing) activePlayer.playbackRate = rate;
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      activePlayer?.pause();
      activePlayer?.release();
      activePlayer = null;
    },
    View: () => (
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        // A SurfaceView does not follow the stack's transitions.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}

export const deviceMedia: MediaServices = { probeFile, createPlayer };
