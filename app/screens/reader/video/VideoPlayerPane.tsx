import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListMessage } from '@/components/ui/ListMessage';
import { QueryView } from '@/components/ui/QueryView';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { ClipList, formatClipSummary } from '@/components/video/ClipList';
import { CaptionsButton, PlayerControls } from '@/components/video/PlayerControls';
import { useCodeTestimony } from '@/components/video/useCodeTestimony';
import { useFullScreen } from '@/components/video/useFullScreen';
import { usePlayableClips } from '@/components/video/usePlayback';
import { useTrimClip } from '@/components/video/useTrimClip';
import { VideoSurface } from '@/components/video/VideoSurface';
import type { IssueCode } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import { createLineRange, formatCitation, formatLinePosition } from '@/data/ranges/lineRange';
import { listUsedIssueCodes } from '@/data/repositories/issueCodeRepository';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { createClip } from '@/features/video/clips';
import type { Playback } from '@/features/video/Playback';
import type { Recording } from '@/features/video/recordings';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { FilesSheet } from './FilesSheet';
import { SyncNotice, useSyncTap } from './SyncNotice';
import { useTranscriptPlayback } from './useTranscriptPlayback';

/** The picture takes at most this share of the window's height, to leave room for text or clips. */
const SURFACE_FRACTIONS = { above: 0.25, beside: 0.4 };
/** Older depositions were recorded at 4:3. */
const MIN_ASPECT_RATIO = 4 / 3;
/** On a lower phone, the picture and the sync instructions together would leave no lines to tap. */
const MIN_SYNC_PICTURE_WINDOW_HEIGHT = 700;

interface PaneProps {
  playback: Playback;
  recording: Recording;
}

/** Affirmative sets come first, then counter sets, then the other codes. */
function sortIssueCodes(issueCodes: readonly IssueCode[]): IssueCode[] {
  const getSortKey = ({ trialSet, name }: IssueCode): string =>
    `${trialSet?.kind ?? 'other'} ${name}`;
  return [...issueCodes].sort((first, second) =>
    compareNames(getSortKey(first), getSortKey(second)),
  );
}

function useChooseIssueCode(
  issueCodes: readonly IssueCode[],
  onChoose: (issueCode: IssueCode) => void,
): (event?: GestureResponderEvent) => Promise<void> {
  const { showActions } = useDialogs();
  return (event) =>
    showActions({
      title: t('video.clips.choose'),
      anchor: getAnchor(event),
      actions: issueCodes.map((issueCode) => ({
        label: issueCode.name,
        icon: issueCode.trialSet ? 'swap-horizontal-outline' : 'pricetag-outline',
        run: () => onChoose(issueCode),
      })),
    });
}

interface CodeClipsProps extends PaneProps {
  issueCodes: IssueCode[];
  /** It stays mounted without room, so that clips which are playing follow their designations. */
  isVisible: boolean;
}

/** The clips of one code or set in this transcript. */
function CodeClips({ playback, recording, issueCodes, isVisible }: CodeClipsProps): ReactNode {
  const styles = useStyles();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const issueCode = issueCodes.find(({ id }) => id === chosenId) ?? issueCodes[0];
  const chooseIssueCode = useChooseIssueCode(issueCodes, ({ id }) => setChosenId(id));
  const { query, citations, sustainedCount, counterChips } = useCodeTestimony(
    issueCode,
    issueCodes,
    { transcriptId: recording.transcriptId },
  );
  const clips = useMemo(
    () => citations.flatMap(({ range }) => createClip(recording, range) ?? []),
    [citations, recording],
  );
  const playableClips = usePlayableClips(playback, clips);
  if (!isVisible) return null;
  if (!issueCode) return <ListMessage text={t('video.clips.none')} />;
  return (
    <View style={styles.clips}>
      <View style={styles.clipHeader}>
        <Touchable
          aria-label={t('video.clips.chooseLabel', { name: issueCode.name })}
          onPress={chooseIssueCode}
          style={styles.codeButton}
        >
          <ColorDot color={issueCode.color} size={10} />
          <AppText isSemibold numberOfLines={1} style={styles.codeName}>
            {issueCode.name}
          </AppText>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Touchable>
        <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {query.value && formatClipSummary(clips)}
        </AppText>
        <IconButton
          icon="play-circle"
          size={26}
          color="primary"
          label={t('video.clips.playAll')}
          disabled={playableClips.length === 0}
          onPress={() => playback.playClips(playableClips)}
        />
      </View>
      <QueryView query={query}>
        {() => (
          <ClipList
            playback={playback}
            clips={clips}
            playableClips={playableClips}
            sustainedCount={sustainedCount}
            header={counterChips}
          />
        )}
      </QueryView>
    </View>
  );
}

/** The player. Where there is no room for the clip list, a code's clips open on their own screen. */
export function VideoPlayerPane({ playback, recording }: PaneProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showActions } = useDialogs();
  const { isCompact, isShort } = useSizeClass();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { transcriptWidth } = usePaneLayout();
  const { transcriptId, selection } = useReaderStores();
  const [isSyncing, setIsSyncing] = useState(false);
  const hasClips = useStore(playback.store, (state) => state.clips !== null);
  const openFullScreen = useFullScreen(playback);
  const trimClip = useTrimClip(playback);
  const handleSyncTap = useSyncTap(playback, recording);
  useTranscriptPlayback(playback, recording, isSyncing ? handleSyncTap : null);
  const usedCodes = useQueryValue(useQuery(listUsedIssueCodes, transcriptId));
  const issueCodes = sortIssueCodes(usedCodes ?? []);
  const playIssueCode = useChooseIssueCode(issueCodes, ({ caseId, id }) =>
    navigation.navigate('Clips', { caseId, issueCodeId: id, transcriptId }),
  );
  const hasClipList = !isCompact && !isShort;

  function leaveClips(): void {
    playback.pause();
    playback.seekRecording(playback.store.getState().timeMs);
  }

  function changeSyncing(willSync: boolean): void {
    if (hasClips) leaveClips();
    selection.getState().clearSelection();
    setIsSyncing(willSync);
  }

  function showOptions(event: GestureResponderEvent): Promise<void> {
    const { spokenLine, clips, clipIndex } = playback.store.getState();
    const clip = clips?.[clipIndex];
    const lineClip = spokenLine && createClip(recording, createLineRange(spokenLine));
    return showActions({
      title: t('video.title'),
      anchor: getAnchor(event),
      actions: [
        !hasClipList &&
          issueCodes.length > 0 && {
            label: t('video.clips.playCode'),
            icon: 'film-outline',
            run: playIssueCode,
          },
        clip !== undefined && {
          label: t('video.clips.trimClip', { citation: formatCitation(clip.range) }),
          icon: 'cut-outline',
          run: () => trimClip(clip),
        },
        hasClips && { label: t('video.player.stopClips'), icon: 'exit-outline', run: leaveClips },
        lineClip?.isPlayable === true && {
          label: t('video.trim.nudge', { position: formatLinePosition(lineClip.range.start) }),
          icon: 'timer-outline',
          run: () => trimClip(lineClip),
        },
        { label: t('video.sync.start'), icon: 'sync-outline', run: () => changeSyncing(true) },
        {
          label: t('video.files.title'),
          icon: 'folder-outline',
          run: () =>
            openOverlay((close) => <FilesSheet transcriptId={transcriptId} onClose={close} />),
        },
      ],
    });
  }

  const surfaceHeight = isCompact
    ? height * SURFACE_FRACTIONS.above
    : Math.min(height * SURFACE_FRACTIONS.beside, (width - transcriptWidth) / MIN_ASPECT_RATIO);
  const hidesSurface =
    isSyncing && isCompact && height / fontScale < MIN_SYNC_PICTURE_WINDOW_HEIGHT;
  return (
    <>
      <VideoSurface
        playback={playback}
        style={isShort && !isCompact ? styles.fill : { height: hidesSurface ? 0 : surfaceHeight }}
      />
      <PlayerControls playback={playback} onToggleFullScreen={openFullScreen}>
        <IconButton
          icon="options-outline"
          size={21}
          label={t('video.player.options')}
          onPress={showOptions}
        />
        <CaptionsButton playback={playback} />
      </PlayerControls>
      <SyncNotice
        playback={playback}
        recording={recording}
        isSyncing={isSyncing}
        onSyncingChange={changeSyncing}
      />
      {usedCodes && (
        <CodeClips
          playback={playback}
          recording={recording}
          issueCodes={issueCodes}
          isVisible={hasClipList}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  clips: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  clipHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  codeButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg + 4,
    paddingRight: SPACING.sm,
  },
  codeName: { flexShrink: 1 },
}));
