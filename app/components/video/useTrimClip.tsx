import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { useGuardedDismiss } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { IconButton } from '@/components/ui/IconButton';
import { createLineRange, formatCitation, formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import type { Clip } from '@/features/video/clips';
import { markLineTimes } from '@/features/video/lineTimeActions';
import type { Playback } from '@/features/video/Playback';
import { formatTime } from '@/features/video/runTimes';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';

const EDGES = ['start', 'end'] as const;
type Edge = (typeof EDGES)[number];

const STEPS = [
  { name: 'muchEarlier', offsetMs: -1000 },
  { name: 'earlier', offsetMs: -100 },
  { name: 'later', offsetMs: 100 },
  { name: 'muchLater', offsetMs: 1000 },
] as const;
/** Long enough to hear a few words. */
const PREVIEW_MS = 2500;
/** A clip loses its first and last time updates, so a shorter one would be inaudible. */
const MIN_CLIP_MS = 300;

interface EdgeEditorProps {
  clip: Clip;
  edge: Edge;
  /** Undefined until the user has moved or confirmed this end. */
  editedMs: number | undefined;
  onMove: (offsetMs: number) => void;
  onPreview: () => void;
}

function EdgeEditor({ clip, edge, editedMs, onMove, onPreview }: EdgeEditorProps): ReactNode {
  const styles = useStyles();
  const position = clip.speechRange[edge];
  const range = createLineRange(position);
  const text = useQueryValue(useTextQuery(loadExcerpt, clip.recording.transcriptId, range));
  const label = t(`video.trim.${edge}`, { position: formatLinePosition(position) });
  const isEstimated = editedMs === undefined && clip[edge].precision !== 'exact';
  return (
    <View role="group" aria-label={label} style={styles.edge}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText isSemibold>{label}</AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {text ?? ' '}
          </AppText>
        </View>
        <AppText variant="title" aria-live="polite" style={styles.time}>
          {formatTime(editedMs ?? clip[edge].timeMs, { showsTenths: true })}
        </AppText>
        <IconButton
          icon="play-circle"
          size={32}
          color="primary"
          label={t('video.trim.preview', { edge: label })}
          onPress={onPreview}
        />
      </View>
      <View style={styles.row}>
        {STEPS.map(({ name, offsetMs }) => (
          <Button
            key={name}
            variant="secondary"
            label={t(`video.trim.steps.${name}`)}
            aria-label={t(`video.trim.${name}`, { edge: label })}
            onPress={() => onMove(offsetMs)}
            style={styles.step}
          />
        ))}
      </View>
      {isEstimated && (
        <View style={styles.row}>
          <AppText variant="secondary" color="warning" isSemibold style={styles.fill}>
            {t('video.trim.estimated')}
          </AppText>
          <Button
            variant="plain"
            icon="checkmark"
            label={t('video.trim.confirm')}
            aria-label={t('video.trim.confirmLabel', { edge: label })}
            onPress={() => onMove(0)}
          />
        </View>
      )}
    </View>
  );
}

interface TrimOptions {
  subtitle?: string;
  /** Save is then available only once no end is an estimate. */
  requiresConfirmation?: boolean;
}

interface TrimSheetProps extends TrimOptions {
  playback: Playback;
  clip: Clip;
  onClose: (isSaved?: true) => void;
}

function TrimSheet({
  playback,
  clip,
  subtitle,
  requiresConfirmation,
  onClose,
}: TrimSheetProps): ReactNode {
  const data = useData();
  const [editedTimes, setEditedTimes] = useState<Partial<Record<Edge, number>>>({});
  const isEdited = Object.keys(editedTimes).length > 0;
  const dismiss = useGuardedDismiss(isEdited, onClose);
  const times = { start: clip.start.timeMs, end: clip.end.timeMs, ...editedTimes };
  const isConfirmed = EDGES.every(
    (edge) => edge in editedTimes || clip[edge].precision === 'exact',
  );

  function playEdge(edge: Edge, { start, end }: typeof times): void {
    const startMs = edge === 'start' ? start : Math.max(start, end - PREVIEW_MS);
    const endMs = edge === 'end' ? end : Math.min(end, start + PREVIEW_MS);
    playback.playClips([
      { ...clip, start: { ...clip.start, timeMs: startMs }, end: { ...clip.end, timeMs: endMs } },
    ]);
  }

  function moveEdge(edge: Edge, offsetMs: number): void {
    const timeMs =
      edge === 'start'
        ? clamp(times.start + offsetMs, 0, Math.max(times.start, times.end - MIN_CLIP_MS))
        : clamp(
            times.end + offsetMs,
            Math.min(times.end, times.start + MIN_CLIP_MS),
            clip.recording.timeline.durationMs,
          );
    setEditedTimes({ ...editedTimes, [edge]: timeMs });
    if (offsetMs !== 0) playEdge(edge, { ...times, [edge]: timeMs });
  }

  const { submit, isPending, errorMessage } = useSubmit(async () => {
    const marks = EDGES.filter((edge) => edge in editedTimes).map((edge) => ({
      position: clip.speechRange[edge],
      kind: edge,
      timeMs: times[edge],
    }));
    await markLineTimes(data, clip.recording, marks);
    onClose(true);
  });

  return (
    <Sheet
      title={t('video.trim.title', { citation: formatCitation(clip.range) })}
      subtitle={subtitle}
      width={440}
      dismissesOnOutsideTap={!isEdited}
      onDismiss={dismiss}
      footer={
        <FooterBar errorMessage={errorMessage}>
          <FooterButton
            label={t('common.save')}
            disabled={requiresConfirmation ? !isConfirmed : !isEdited}
            isPending={isPending}
            onPress={() => submit()}
          />
        </FooterBar>
      }
    >
      {EDGES.map((edge) => (
        <EdgeEditor
          key={edge}
          clip={clip}
          edge={edge}
          editedMs={editedTimes[edge]}
          onMove={(offsetMs) => moveEdge(edge, offsetMs)}
          onPreview={() => playEdge(edge, times)}
        />
      ))}
    </Sheet>
  );
}

/** Returns a function that opens the trim sheet for a playable clip, and resolves to true after Save. */
export function useTrimClip(
  playback: Playback,
): (clip: Clip, options?: TrimOptions) => Promise<boolean> {
  const openOverlay = useOverlay();
  return async (clip, options) => {
    const isSaved = await playback.runPreview(() =>
      openOverlay<true>((close) => (
        <TrimSheet {...options} playback={playback} clip={clip} onClose={close} />
      )),
    );
    return isSaved ?? false;
  };
}

const useStyles = createStyles(({ colors }) => ({
  edge: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  step: { flex: 1, paddingHorizontal: 0 },
}));
