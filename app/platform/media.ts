import type { ComponentType } from 'react';

/** A player reports its time this often while it plays. */
export const TIME_UPDATE_INTERVAL_MS = 50;

export interface MediaInfo {
  durationMs: number;
  hasVideo: boolean;
}

export interface MediaListener {
  /** A time from before the last seek can still arrive after it, and so can one while paused. */
  onTime(timeMs: number): void;
  /** Also called when the system pauses or resumes, as for a phone call. */
  onPlayingChange(isPlaying: boolean): void;
  onFileEnd(): void;
  onError(error: unknown): void;
}

/** Plays one local file at a time. */
export interface MediaPlayer {
  /** Resolves, paused, once the file can be played. */
  load(uri: string): Promise<void>;
  /** Seeks exactly. Its completion shows only in the times that follow. */
  seek(timeMs: number): void;
  play(): void;
  pause(): void;
  setMuted(isMuted: boolean): void;
  setRate(rate: number): void;
  /** Later calls to the other methods do nothing. */
  release(): void;
  /** Fills its parent with the video. At most one is mounted at a time. */
  View: ComponentType;
}

export interface MediaServices {
  /** Returns null if this device cannot play the file, or can play only its audio. */
  probeFile(uri: string): Promise<MediaInfo | null>;
  createPlayer(listener: MediaListener): MediaPlayer;
}
