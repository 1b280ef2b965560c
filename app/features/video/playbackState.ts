import { clamp } from 'es-toolkit';
import { findPositionIndex, type LinePosition } from '@/data/ranges/lineRange';
import type { Clip } from './clips';
import type { Recording } from './recordings';

export interface PlaybackState {
  recording: Recording | null;
  /** On the recording's timeline. */
  timeMs: number;
  /** The line at `timeMs`. It keeps its identity until the line changes. */
  spokenLine: LinePosition | null;
  /** True if the start of `spokenLine` is an estimate. */
  isEstimated: boolean;
  isPlaying: boolean;
  /** While true, the player is muted and its picture must be hidden. */
  isCovered: boolean;
  rate: number;
  /** Null while the whole recording plays. */
  clips: readonly Clip[] | null;
  clipIndex: number;
  /** True before the clips have started, and after the last has ended. */
  isStopped: boolean;
  /** Increases whenever the user moves the playback. */
  jumpCount: number;
  errorMessage: string | null;
  showsCaptions: boolean;
  isFullScreen: boolean;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  recording: null,
  timeMs: 0,
  spokenLine: null,
  isEstimated: false,
  isPlaying: false,
  isCovered: false,
  rate: 1,
  clips: null,
  clipIndex: 0,
  isStopped: false,
  jumpCount: 0,
  errorMessage: null,
  showsCaptions: true,
  isFullScreen: false,
};

export function getCurrentClip({ clips, clipIndex }: PlaybackState): Clip | undefined {
  return clips?.[clipIndex];
}

/** While `state.isStopped`, distinguishes clips that have ended from clips that have not started. */
export function hasFinishedClips(state: PlaybackState): boolean {
  return state.timeMs === getCurrentClip(state)?.end.timeMs;
}

export function findSpokenLine(
  state: PlaybackState,
  timeMs: number,
): Pick<PlaybackState, 'spokenLine' | 'isEstimated'> {
  const timeline = state.recording?.timeline;
  if (!timeline || timeline.source === 'none') return { spokenLine: null, isEstimated: false };
  const { lines, starts } = timeline;
  const range = getCurrentClip(state)?.speechRange;
  let index = timeline.findLineIndex(timeMs);
  // A trimmed clip can overlap the time of an adjacent line, whose words must not be captioned.
  if (range)
    index = clamp(
      index,
      findPositionIndex(lines, range.start),
      findPositionIndex(lines, range.end),
    );
  return {
    spokenLine: lines[index] ?? null,
    isEstimated: (starts[index]?.precision ?? 'exact') !== 'exact',
  };
}
