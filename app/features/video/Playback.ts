import { clamp } from 'es-toolkit';
import { createStore } from 'zustand';
import type { FileStore } from '@/data/files/FileStore';
import { t } from '@/i18n';
import { TIME_UPDATE_INTERVAL_MS, type MediaPlayer, type MediaServices } from '@/platform/media';
import type { Clip } from './clips';
import {
  findSpokenLine,
  getCurrentClip,
  hasFinishedClips,
  INITIAL_PLAYBACK_STATE,
  type PlaybackState,
} from './playbackState';
import type { Recording } from './recordings';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;

/** A clip stops two update intervals early: one until the next update, and one for the command to arrive. */
const STOP_MARGIN_MS = 2 * TIME_UPDATE_INTERVAL_MS;
/** A player reports the target as soon as a seek starts, so only a later time shows that it ended. */
const MIN_SEEK_PROGRESS_MS = 5;
/** A time further past the target than this was reported before the seek took effect. */
const MAX_SEEK_PROGRESS_MS = 1000;
/** After this many updates away from the target, about 2 s, the seek is repeated. */
const MAX_MISSED_UPDATE_COUNT = 40;

/** Plays a recording, or a list of clips and nothing between them. */
export class Playback {
  readonly store = createStore(() => INITIAL_PLAYBACK_STATE);

  readonly player: MediaPlayer;
  /** The file in the player. Null while one is loading, and after a failure. */
  private loadedPath: string | null = null;
  private fileIndex = 0;
  /** Loads run one at a time, since a player's events do not say which file they concern. */
  private loadQueue: Promise<unknown> = Promise.resolve();
  private seekId = 0;
  /** The clips to which `runPreview` returns. */
  private suspendedClips: readonly Clip[] | null = null;
  private pendingSeek: { timeMs: number; missedCount: number } | null = null;

  constructor(
    media: MediaServices,
    private readonly files: FileStore,
  ) {
    this.player = media.createPlayer({
      onTime: (timeMs) => this.handleTime(timeMs),
      onPlayingChange: (isPlaying) => this.handlePlayingChange(isPlaying),
      onFileEnd: () => this.handleFileEnd(),
      onError: () => this.stopWithError(t('video.player.failed')),
    });
  }

  private get state(): PlaybackState {
    return this.store.getState();
  }

  /** Applies the times and files of `recording`. Playback continues unless the files have changed. */
  setRecording(recording: Recording): void {
    const { recording: previous, timeMs } = this.state;
    const listPaths = ({ files }: Recording): string =>
      files.map(({ filePath }) => filePath).join();
    this.store.setState({ recording });
    if (previous && listPaths(previous) === listPaths(recording)) {
      return this.state.isStopped ? undefined : this.setTime(timeMs);
    }
    this.pause();
    this.seekRecording(Math.min(timeMs, recording.timeline.durationMs));
  }

  play(): void {
    const { recording, timeMs, clips, clipIndex, isStopped, errorMessage } = this.state;
    if (clips && isStopped)
      return this.playClips(clips, hasFinishedClips(this.state) ? 0 : clipIndex);
    this.store.setState({ isPlaying: true });
    const isAtEnd = !clips && timeMs >= (recording?.timeline.durationMs ?? 0);
    if (isAtEnd || errorMessage !== null) this.seek(isAtEnd ? 0 : timeMs);
    else if (this.loadedPath !== null) this.player.play();
  }

  pause(): void {
    this.store.setState({ isPlaying: false });
    this.player.pause();
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    this.player.setRate(rate);
  }

  /** Leaves any clips, and plays the whole recording from `timeMs`. */
  playFrom(timeMs: number): void {
    this.store.setState({ isPlaying: true });
    this.seekRecording(timeMs);
    this.incrementJumpCount();
  }

  /** Leaves any clips, and moves to `timeMs` without changing whether it plays. */
  seekRecording(timeMs: number): void {
    this.store.setState({ clips: null, isStopped: false });
    this.seek(clamp(timeMs, 0, this.state.recording?.timeline.durationMs ?? 0));
  }

  /** Moves within the current clip, or within the recording if no clips are playing. */
  scrubTo(timeMs: number): void {
    const clip = getCurrentClip(this.state);
    if (!this.state.clips) {
      this.seekRecording(timeMs);
    } else if (clip) {
      // A clip stays covered until it plays, so a paused seek would show nothing.
      this.store.setState({ isPlaying: true, isStopped: false });
      this.seek(clamp(timeMs, clip.start.timeMs, clip.end.timeMs - 1));
    }
    this.incrementJumpCount();
  }

  /** Every one of `clips` must be playable. */
  playClips(clips: readonly Clip[], clipIndex = 0): void {
    this.startClip(clips, clipIndex);
    this.incrementJumpCount();
  }

  /** Stops before the clip at `clipIndex`, with the picture hidden and the sound muted. */
  cueClips(clips: readonly Clip[], clipIndex = 0): void {
    this.setCovered(true);
    this.pause();
    const clip = clips[clipIndex];
    this.store.setState({
      clips,
      clipIndex,
      isStopped: true,
      spokenLine: null,
      errorMessage: null,
    });
    if (clip) this.store.setState({ recording: clip.recording, timeMs: clip.start.timeMs });
  }

  /**
   * Exchanges `oldClips`, if they are in use, for `newClips`. Playback continues only inside one of
   * `newClips`, so that testimony which has just been excluded is not played.
   */
  replaceClips(oldClips: readonly Clip[], newClips: readonly Clip[]): void {
    if (this.suspendedClips === oldClips) this.suspendedClips = newClips;
    const { clips, recording, timeMs, isStopped } = this.state;
    if (clips !== oldClips || clips === newClips) return;
    const clipIndex = newClips.findIndex(
      (clip) => clip.recording.transcriptId === recording?.transcriptId && timeMs < clip.end.timeMs,
    );
    const clip = newClips[clipIndex];
    if (isStopped || !clip || timeMs < clip.start.timeMs)
      this.cueClips(newClips, Math.max(0, clipIndex));
    else this.store.setState({ clips: newClips, clipIndex, recording: clip.recording });
  }

  /** Runs `preview`, which can play other clips, and then returns, paused, to what was playing. */
  async runPreview<Result>(preview: () => Promise<Result>): Promise<Result> {
    const { clips, clipIndex, timeMs } = this.state;
    this.pause();
    this.suspendedClips = clips;
    const result = await preview();
    const { suspendedClips } = this;
    this.suspendedClips = null;
    this.pause();
    if (suspendedClips)
      this.cueClips(suspendedClips, clamp(clipIndex, 0, Math.max(0, suspendedClips.length - 1)));
    else this.seekRecording(timeMs);
    return result;
  }

  release(): void {
    this.seekId += 1;
    this.loadedPath = null;
    this.store.setState({ isPlaying: false });
    this.player.release();
  }

  private incrementJumpCount(): void {
    this.store.setState(({ jumpCount }) => ({ jumpCount: jumpCount + 1 }));
  }

  private startClip(clips: readonly Clip[], clipIndex: number): void {
    const clip = clips[clipIndex];
    if (!clip) return;
    const { recording, start } = clip;
    this.store.setState({ clips, clipIndex, recording, isPlaying: true, isStopped: false });
    this.seek(start.timeMs);
  }

  private setCovered(isCovered: boolean): void {
    this.player.setMuted(isCovered);
    this.store.setState({ isCovered });
  }

  private setTime(timeMs: number): void {
    this.store.setState({ timeMs, ...findSpokenLine(this.state, timeMs) });
  }

  private stopWithError(errorMessage: string): void {
    this.seekId += 1;
    this.loadedPath = null;
    this.pause();
    this.setCovered(true);
    this.store.setState({ errorMessage });
  }

  private seek(timeMs: number): void {
    const { recording } = this.state;
    if (!recording) return;
    const seekId = ++this.seekId;
    const target = recording.timeline.locateTime(timeMs);
    const file = recording.files[target.fileIndex];
    this.pendingSeek = { timeMs, missedCount: 0 };
    this.setCovered(getCurrentClip(this.state) !== undefined);
    this.store.setState({ errorMessage: null });
    this.setTime(timeMs);
    if (!file?.filePath)
      return this.stopWithError(t('video.player.missingFile', { name: file?.name ?? '' }));
    const { filePath } = file;

    const startSeek = (): void => {
      // A file that was just loaded is at its start.
      if (filePath === this.loadedPath || target.timeMs > 0) this.player.seek(target.timeMs);
      this.loadedPath = filePath;
      this.fileIndex = target.fileIndex;
      if (this.state.isPlaying) this.player.play();
    };
    if (filePath === this.loadedPath) return startSeek();
    this.loadedPath = null;
    this.player.pause();
    const isCurrent = (): boolean => seekId === this.seekId;
    this.loadQueue = this.loadQueue
      .then(() => (isCurrent() ? this.player.load(this.files.getUri(filePath)) : undefined))
      .then(() => isCurrent() && startSeek())
      .catch(() => isCurrent() && this.stopWithError(t('video.player.failed')));
  }

  private handleTime(fileTimeMs: number): void {
    const { recording, isPlaying, isStopped, rate } = this.state;
    if (!recording || isStopped || this.loadedPath === null) return;
    const timeMs = (recording.timeline.fileOffsets[this.fileIndex] ?? 0) + fileTimeMs;
    const { pendingSeek } = this;
    const clip = getCurrentClip(this.state);
    if (pendingSeek) {
      const progressMs = timeMs - pendingSeek.timeMs;
      if (!isPlaying || Math.abs(progressMs) < MIN_SEEK_PROGRESS_MS) return;
      if (progressMs < 0 || progressMs > MAX_SEEK_PROGRESS_MS) {
        if (++pendingSeek.missedCount === MAX_MISSED_UPDATE_COUNT) this.seek(pendingSeek.timeMs);
        return;
      }
      this.pendingSeek = null;
    }
    if (clip && timeMs + STOP_MARGIN_MS * rate >= clip.end.timeMs) {
      return isPlaying ? this.endClip() : this.setCovered(true);
    }
    if (this.state.isCovered) this.setCovered(false);
    this.setTime(timeMs);
  }

  private endClip(): void {
    const { clips, clipIndex, isCovered } = this.state;
    const clip = getCurrentClip(this.state);
    if (!clips || !clip) return;
    const next = clips[clipIndex + 1];
    const isAdjacent = next?.recording === clip.recording && next.start.timeMs === clip.end.timeMs;
    if (isAdjacent && !isCovered) return this.store.setState({ clipIndex: clipIndex + 1 });
    if (next) return this.startClip(clips, clipIndex + 1);
    this.cueClips(clips, clipIndex);
    this.store.setState({ timeMs: clip.end.timeMs });
  }

  private handleFileEnd(): void {
    const { recording } = this.state;
    if (!recording || this.loadedPath === null || this.state.isStopped) return;
    const fileEndMs = recording.timeline.fileOffsets[this.fileIndex + 1] ?? 0;
    // Ignores an end event from the player's position before the pending seek.
    if (this.pendingSeek && fileEndMs - this.pendingSeek.timeMs > MAX_SEEK_PROGRESS_MS) return;
    if (fileEndMs >= (getCurrentClip(this.state)?.end.timeMs ?? Infinity)) return this.endClip();
    if (fileEndMs < recording.timeline.durationMs) {
      // The player reports a pause just before the end of a file.
      this.store.setState({ isPlaying: true });
      return this.seek(fileEndMs);
    }
    this.pause();
    this.setTime(fileEndMs);
  }

  private handlePlayingChange(isPlaying: boolean): void {
    // A headset's button must not play past the last clip.
    if (isPlaying && this.state.isStopped) this.player.pause();
    // A player reports a pause while it seeks or loads.
    else if (this.loadedPath !== null && (isPlaying || !this.pendingSeek))
      this.store.setState({ isPlaying });
  }
}
