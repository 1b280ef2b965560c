import { uniq } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ClipList, formatClipSummary } from '@/components/video/ClipList';
import { CaptionsButton, PlayerControls } from '@/components/video/PlayerControls';
import { useCodeTestimony } from '@/components/video/useCodeTestimony';
import { useFullScreen } from '@/components/video/useFullScreen';
import { usePlayableClips, usePlayback } from '@/components/video/usePlayback';
import { VideoSurface } from '@/components/video/VideoSurface';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { DesignationFilter } from '@/features/trial-designations/admittedTestimony';
import { createClips, type Citation } from '@/features/video/clips';
import type { Playback } from '@/features/video/Playback';
import { loadRecordings } from '@/features/video/recordings';
import { useQuery, useQueryValue, type Query } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';

const LIST_WIDTH = 420;

interface ClipPlayerProps {
  playback: Playback;
  caseId: string;
  citations: readonly Citation[];
  citationsQuery: Query<unknown>;
  /** False for a code, so that the user can check its counter sets first. */
  autoPlays: boolean;
  sustainedCount: number;
  listHeader: ReactElement | null;
}

function ClipPlayer(props: ClipPlayerProps): ReactNode {
  const { playback, caseId, citations, citationsQuery, autoPlays, sustainedCount, listHeader } =
    props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const isSideBySide = !useSizeClass().isCompact && width > height;
  const openFullScreen = useFullScreen(playback);
  const transcripts = useQueryValue(useQuery(listTranscripts, caseId));
  const recordingsQuery = useQuery(
    loadRecordings,
    uniq(citations.map(({ transcriptId }) => transcriptId)),
  );
  const recordings = recordingsQuery.value;
  const clips = useMemo(
    () => (recordings ? createClips(recordings, citations) : []),
    [citations, recordings],
  );
  const playableClips = usePlayableClips(playback, clips);
  const hasRecordings = citationsQuery.value !== undefined && recordings !== undefined;
  const startClips = useEffectEvent(() => {
    playback.cueClips(playableClips);
    if (autoPlays) playback.play();
  });
  useEffect(() => startClips(), [hasRecordings]);

  function renderContent(): ReactNode {
    const [firstClip] = clips;
    if (!firstClip) {
      return (
        <>
          {listHeader}
          <EmptyState
            icon="film-outline"
            title={t('video.clips.emptyTitle')}
            message={t('video.clips.emptyMessage')}
          />
        </>
      );
    }
    const { recording, range } = firstClip;
    return (
      <View style={[styles.fill, isSideBySide && styles.columns]}>
        {playableClips.length === 0 ? (
          <View style={isSideBySide ? styles.fill : styles.stackedMessage}>
            <EmptyState
              icon="videocam-off-outline"
              title={t('video.clips.noVideoTitle')}
              message={t('video.clips.noVideoMessage')}
            >
              <Button
                label={t('video.clips.openTranscript')}
                onPress={() =>
                  navigation.push('Reader', {
                    transcriptId: recording.transcriptId,
                    range,
                    opensVideo: true,
                  })
                }
              />
            </EmptyState>
          </View>
        ) : (
          <View style={isSideBySide && styles.fill}>
            <VideoSurface
              playback={playback}
              style={isSideBySide ? styles.fill : styles.stackedSurface}
            />
            <PlayerControls playback={playback} onToggleFullScreen={openFullScreen}>
              <CaptionsButton playback={playback} />
            </PlayerControls>
          </View>
        )}
        <View
          style={
            isSideBySide
              ? [styles.sideList, { width: Math.min(LIST_WIDTH, width / 2) }]
              : styles.stackedList
          }
        >
          <AppText variant="secondary" isSemibold style={styles.summary}>
            {formatClipSummary(clips)}
          </AppText>
          <ClipList
            playback={playback}
            clips={clips}
            playableClips={playableClips}
            sustainedCount={sustainedCount}
            transcripts={transcripts}
            header={listHeader}
          />
        </View>
      </View>
    );
  }

  const query = citationsQuery.value === undefined ? citationsQuery : recordingsQuery;
  return <QueryView query={query}>{renderContent}</QueryView>;
}

/** Plays a code, a trial set or a list of citations, across transcripts. */
export function ClipsScreen({ route: { params } }: ScreenProps<'Clips'>): ReactNode {
  const playback = usePlayback();
  const codesQuery = useQuery(listIssueCodes, params.caseId);
  const issueCodes = codesQuery.value ?? [];
  const issueCode = issueCodes.find(
    ({ id }) => 'issueCodeId' in params && id === params.issueCodeId,
  );
  const { transcriptId, designationId }: DesignationFilter = 'issueCodeId' in params ? params : {};
  const { query, citations, sustainedCount, counterChips } = useCodeTestimony(
    issueCode,
    designationId === undefined ? issueCodes : [],
    { transcriptId, designationId },
  );
  return (
    <Screen>
      <Header
        title={'title' in params ? params.title : (issueCode?.name ?? '')}
        subtitle={t('video.title')}
      />
      <QueryView query={codesQuery}>
        {() =>
          playback && (
            <ClipPlayer
              playback={playback}
              caseId={params.caseId}
              citations={'citations' in params ? params.citations : citations}
              citationsQuery={query}
              autoPlays={'citations' in params || designationId !== undefined}
              sustainedCount={sustainedCount}
              listHeader={counterChips}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  stackedSurface: { width: '100%', aspectRatio: 16 / 9 },
  stackedMessage: { height: 330, maxHeight: '65%' },
  stackedList: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  sideList: { borderLeftWidth: 1, borderLeftColor: colors.border },
  summary: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
