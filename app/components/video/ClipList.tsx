import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListMessage } from '@/components/ui/ListMessage';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import type { Transcript } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import type { Clip } from '@/features/video/clips';
import type { Playback } from '@/features/video/Playback';
import { formatRunTime, sumRunTimes } from '@/features/video/runTimes';
import { useAction } from '@/hooks/useAction';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useTrimClip } from './useTrimClip';

interface ClipRowProps {
  playback: Playback;
  clip: Clip;
  onPlay: () => void;
  onTrim: () => void;
}

function ClipRow({ playback, clip, onPlay, onTrim }: ClipRowProps): ReactNode {
  const styles = useStyles();
  const { recording, range, runTime, isPlayable } = clip;
  const isCurrent = useStore(
    playback.store,
    ({ clips, clipIndex, isStopped }) => !isStopped && clips?.[clipIndex] === clip,
  );
  const excerpt = useQueryValue(useTextQuery(loadExcerpt, recording.transcriptId, range));
  const citation = formatCitation(range);
  const time = formatRunTime(runTime);
  const content = (
    <>
      <Icon
        name={isCurrent ? 'volume-high' : isPlayable ? 'play-outline' : 'videocam-off-outline'}
        size={18}
        color={isCurrent ? 'primary' : 'textSecondary'}
      />
      <AppText isSemibold style={styles.citation}>
        {citation}
      </AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.excerpt}>
        {isPlayable ? excerpt : t('video.clips.noVideo')}
      </AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.time}>
        {time}
      </AppText>
    </>
  );
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      {isPlayable ? (
        <Touchable
          aria-label={t('video.clips.playClip', { citation, time })}
          aria-selected={isCurrent}
          onPress={onPlay}
          style={styles.rowContent}
        >
          {content}
        </Touchable>
      ) : (
        // A disabled Touchable would fade the citation below the required contrast.
        <View accessible style={styles.rowContent}>
          {content}
        </View>
      )}
      <IconButton
        icon="cut-outline"
        size={19}
        color="textSecondary"
        label={t('video.clips.trimClip', { citation })}
        disabled={!isPlayable}
        onPress={onTrim}
      />
    </View>
  );
}

/** `6 clips · 7:42` */
export function formatClipSummary(clips: readonly Clip[]): string {
  const total = sumRunTimes(clips.map(({ runTime }) => runTime));
  return `${t('video.clips.count', { count: clips.length })} · ${formatRunTime(total)}`;
}

interface ClipListProps {
  playback: Playback;
  clips: readonly Clip[];
  /** The result of `usePlayableClips` for `clips`. */
  playableClips: readonly Clip[];
  sustainedCount: number;
  /** If given, each transcript's clips have a heading. */
  transcripts?: readonly Transcript[];
  header?: ReactElement | null;
  onPlay?: () => void;
}

/** A tap on a clip plays the list from there. */
export function ClipList(props: ClipListProps): ReactNode {
  const { playback, clips, playableClips, sustainedCount, transcripts, header, onPlay } = props;
  const styles = useStyles();
  const trimClip = useAction(useTrimClip(playback));
  const skippedCount = clips.length - playableClips.length;

  function renderClip({ item: clip, index }: { item: Clip; index: number }): ReactElement {
    const transcript =
      clip.recording !== clips[index - 1]?.recording &&
      transcripts?.find(({ id }) => id === clip.recording.transcriptId);
    return (
      <>
        {transcript && (
          <SectionHeader title={transcript.deponent} detail={formatDateAndVolume(transcript)} />
        )}
        <ClipRow
          playback={playback}
          clip={clip}
          onPlay={() => {
            playback.playClips(playableClips, playableClips.indexOf(clip));
            onPlay?.();
          }}
          onTrim={() => trimClip(clip)}
        />
      </>
    );
  }

  return (
    <FlashList
      data={clips}
      renderItem={renderClip}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          {skippedCount > 0 && (
            <Notice
              tone="warning"
              message={t('video.clips.unplayableCount', { count: skippedCount })}
              style={styles.notice}
            />
          )}
        </>
      }
      ListFooterComponent={
        sustainedCount > 0 ? (
          <ListMessage text={t('video.clips.sustained', { count: sustainedCount })} />
        ) : null
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  rowContent: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  citation: { minWidth: 96, flexShrink: 1 },
  excerpt: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  notice: { margin: SPACING.md },
}));
