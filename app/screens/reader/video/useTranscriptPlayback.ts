import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { usePlayableClips } from '@/components/video/usePlayback';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { getLineKey } from '@/features/reader/readerRows';
import { createClip } from '@/features/video/clips';
import type { Playback } from '@/features/video/Playback';
import type { Recording } from '@/features/video/recordings';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { getCurrentPosition, isLineInView } from '@/screens/reader/stores/viewportStore';

/** The list's visible rows lag behind a scroll for up to this long. */
const SCROLL_LAG_MS = 1500;

/** Marks the spoken line, and keeps it in view until the user scrolls away from it. */
function useSpokenLine(playback: Playback, isSyncing: boolean): void {
  const { panels, viewport, selection } = useReaderStores();
  useEffect(() => {
    let revealTime = 0;
    let isSuspended = false;
    panels.setState({ spokenLine: playback.store.getState().spokenLine });
    const unsubscribe = playback.store.subscribe((state, previous) => {
      const { spokenLine } = state;
      if (state.isPlaying) pauseHandsFree(panels);
      const hasJumped = state.jumpCount !== previous.jumpCount;
      if (spokenLine === previous.spokenLine && !hasJumped) return;
      const wasFollowing =
        isSuspended ||
        previous.spokenLine === null ||
        isLineInView(viewport.getState(), previous.spokenLine) ||
        Date.now() - revealTime < SCROLL_LAG_MS;
      // While paused, the line also changes when the sync does, which must not move the text.
      const isFollowing = hasJumped || (state.isPlaying && wasFollowing);
      // The list does not scroll while the user selects lines or taps them to sync.
      isSuspended = isFollowing && selection.getState().range !== null;
      const isRevealed = spokenLine !== null && isFollowing && !isSuspended && !isSyncing;
      if (isRevealed && !isLineInView(viewport.getState(), spokenLine)) revealTime = Date.now();
      panels.setState(
        isRevealed ? { spokenLine, revealRequest: { position: spokenLine } } : { spokenLine },
      );
    });
    return () => {
      unsubscribe();
      panels.setState({ spokenLine: null, revealRequest: null });
    };
  }, [isSyncing, panels, playback, selection, viewport]);
}

/**
 * Connects `playback` to the Reader's transcript. `onSyncTap` is given while the user syncs, and
 * receives the taps that would otherwise play a line.
 */
export function useTranscriptPlayback(
  playback: Playback,
  recording: Recording,
  onSyncTap: ((position: LinePosition) => void) | null,
): void {
  const { panels, viewport } = useReaderStores();
  const { showToast } = useToast();
  const { showsVideo } = usePaneLayout();
  const videoPane = usePanels((state) => state.videoPane);
  const { timeline } = recording;
  const isSynced = timeline.source !== 'none';

  const startAtCurrentLine = useEffectEvent(() => {
    const position = getCurrentPosition(viewport.getState());
    // A blank line has no time, so the range extends to the next page.
    const span = timeline.getSpan({ start: position, end: { page: position.page + 1, line: 1 } });
    if (isSynced && span) playback.seekRecording(span.start.timeMs);
  });
  useLayoutEffect(() => playback.setRecording(recording), [playback, recording]);
  useLayoutEffect(() => {
    startAtCurrentLine();
    return () => playback.pause();
  }, [playback]);
  useEffect(() => {
    if (!showsVideo) playback.pause();
  }, [playback, showsVideo]);
  useSpokenLine(playback, onSyncTap !== null);

  const requestedClips = usePlayableClips(
    playback,
    useMemo(() => {
      const clip = videoPane?.range && createClip(recording, videoPane.range);
      return clip ? [clip] : [];
    }, [recording, videoPane]),
  );
  const playRequestedClip = useEffectEvent(() => {
    if (requestedClips.length > 0) playback.playClips(requestedClips);
    else showToast(t('video.clips.unplayable'));
  });
  useEffect(() => {
    if (videoPane?.range) playRequestedClip();
  }, [videoPane]);

  const handleLinePress = useEffectEvent((position: LinePosition): boolean => {
    const span = timeline.getSpan(createLineRange(position));
    if (!span || !showsVideo || (!isSynced && !onSyncTap)) return false;
    const { spokenLine, isPlaying } = playback.store.getState();
    const isSpoken = isPlaying && spokenLine && getLineKey(spokenLine) === getLineKey(position);
    if (onSyncTap) onSyncTap(position);
    // A second tap does what a tap does without video, such as opening the line's designations.
    else if (isSpoken) return false;
    else if (span.start.timeMs >= timeline.durationMs) showToast(t('video.clips.unplayable'));
    else playback.playFrom(span.start.timeMs);
    return true;
  });
  useEffect(() => {
    panels.setState({ handleVideoLinePress: (position) => handleLinePress(position) });
    return () => panels.setState({ handleVideoLinePress: null });
  }, [panels]);
}
