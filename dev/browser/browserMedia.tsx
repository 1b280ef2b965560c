import { useEffect, useRef, type ReactNode } from 'react';
import {
  TIME_UPDATE_INTERVAL_MS,
  type MediaListener,
  type MediaPlayer,
  type MediaServices,
} from '@/platform/media';
import type { BrowserFileSystem } from './browserFileSystem';
import { previewControls } from './previewControls';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

/** Draws on a canvas, because a video element pauses when it moves to another parent. */
function VideoCanvas({ video }: { video: HTMLVideoElement }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      const canvas = canvasRef.current;
      if (!canvas || video.videoWidth === 0 || video.seeking) return;
      Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
      canvas.getContext('2d')?.drawImage(video, 0, 0);
    }, TIME_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [video]);
  return <canvas ref={canvasRef} aria-hidden style={CANVAS_STYLE} />;
}

export function createBrowserMedia(fileSystem: BrowserFileSystem): MediaServices {
  async function loadSource(video: HTMLVideoElement, uri: string): Promise<void> {
    const blob = await fileSystem.readBlob(uri);
    URL.revokeObjectURL(video.src);
    await new Promise((resolve, reject) => {
      video.onloadeddata = resolve;
      video.onerror = () => reject(new Error(`Cannot load uri ${uri}: ${video.error?.message}`));
      video.src = URL.createObjectURL(blob);
    });
  }

  function createPlayer(listener: MediaListener): MediaPlayer {
    const video = document.createElement('video');
    previewControls.videoElement = video;
    video.onplay = video.onpause = () => listener.onPlayingChange(!video.paused);
    video.onended = () => listener.onFileEnd();
    video.addEventListener('error', () => listener.onError(video.error));
    const timer = setInterval(
      () => listener.onTime(video.currentTime * 1000),
      TIME_UPDATE_INTERVAL_MS,
    );
    return {
      load: (uri) => loadSource(video, uri),
      seek: (timeMs) => void (video.currentTime = timeMs / 1000),
      // The promise rejects when a pause or a load interrupts it.
      play: () => void video.play().catch(() => undefined),
      pause: () => video.pause(),
      setMuted: (isMuted) => void (video.muted = isMuted),
      setRate: (rate) => void (video.playbackRate = rate),
      release() {
        clearInterval(timer);
        video.pause();
        URL.revokeObjectURL(video.src);
      },
      View: () => <VideoCanvas video={video} />,
    };
  }

  return {
    createPlayer,
    async probeFile(uri) {
      const video = document.createElement('video');
      const mediaInfo = await loadSource(video, uri).then(
        () => ({ durationMs: Math.round(video.duration * 1000), hasVideo: video.videoWidth > 0 }),
        () => null,
      );
      URL.revokeObjectURL(video.src);
      return mediaInfo;
    },
  };
}
