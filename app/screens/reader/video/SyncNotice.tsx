import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { createLineRange, formatLinePosition, type LinePosition } from '@/data/ranges/lineRange';
import { SPACING } from '@/design/tokens';
import { markLineTimes } from '@/features/video/lineTimeActions';
import type { Playback } from '@/features/video/Playback';
import type { Recording } from '@/features/video/recordings';
import { formatTime } from '@/features/video/runTimes';
import type { StretchStatus } from '@/features/video/Timeline';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** Playback starts this long before a stretch's estimated start, to give the user time to listen. */
const PREROLL_MS = 10_000;

/** Returns a handler that records the current time as the start of the tapped line. */
export function useSyncTap(
  playback: Playback,
  recording: Recording,
): (position: LinePosition) => void {
  const data = useData();
  const { showToast } = useToast();
  return useAction(async (position: LinePosition) => {
    const { timeMs } = playback.store.getState();
    const { conflictCount, undo } = await markLineTimes(data, recording, [
      { position, kind: 'tap', timeMs },
    ]);
    const time = formatTime(timeMs, { showsTenths: true });
    const messages = compact([
      t('video.sync.marked', { position: formatLinePosition(position), time }),
      conflictCount > 0 && t('video.sync.conflicts', { count: conflictCount }),
    ]);
    showToast(messages.join(' '), { undo });
  });
}

interface SyncNoticeProps {
  playback: Playback;
  recording: Recording;
  isSyncing: boolean;
  onSyncingChange: (isSyncing: boolean) => void;
}

/** Asks for the taps that the sync lacks. While `isSyncing`, it jumps to the next unaligned stretch. */
export function SyncNotice({
  playback,
  recording,
  isSyncing,
  onSyncingChange,
}: SyncNoticeProps): ReactNode {
  const { viewport } = useReaderStores();
  const { timeline } = recording;
  const stretches = timeline.source === 'stamps' ? timeline.stretches : [];
  const pendingStretches = stretches.filter(({ isAligned }) => !isAligned);
  const [nextStretch] = pendingStretches;
  const stretchNumber = nextStretch ? stretches.indexOf(nextStretch) + 1 : 0;

  const showNextStretch = useAction(async ({ position }: StretchStatus) => {
    const range = createLineRange(position);
    playback.seekRecording((timeline.getSpan(range)?.start.timeMs ?? 0) - PREROLL_MS);
    await viewport.getState().jumpToRange(range);
  });
  const handleStretchChange = useEffectEvent(
    () => nextStretch && void showNextStretch(nextStretch),
  );
  useEffect(() => {
    if (isSyncing) handleStretchChange();
  }, [isSyncing, stretchNumber]);

  function getMessage(): string | null {
    if (!isSyncing) {
      if (timeline.source === 'none') return t('video.sync.needsSync');
      return nextStretch
        ? t('video.sync.needsStretches', { count: pendingStretches.length })
        : null;
    }
    if (!nextStretch)
      return t(stretches.length > 0 ? 'video.sync.stretchesDone' : 'video.sync.tapHint');
    const position = formatLinePosition(nextStretch.position);
    return t('video.sync.stretchHint', {
      number: stretchNumber,
      total: stretches.length,
      position,
    });
  }

  const message = getMessage();
  return (
    message && (
      <Notice
        tone={isSyncing ? 'info' : 'warning'}
        icon="sync-outline"
        message={message}
        style={styles.notice}
      >
        <Button
          variant="plain"
          label={t(isSyncing ? 'common.done' : 'video.sync.startShort')}
          onPress={() => onSyncingChange(!isSyncing)}
        />
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
