import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { collapseWhitespace } from '@/data/core/names';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { SPACING, VIDEO_COLORS } from '@/design/tokens';
import type { Playback } from '@/features/video/Playback';
import { hasFinishedClips, type PlaybackState } from '@/features/video/playbackState';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';

/** Larger text would hide the picture. */
const MAX_FONT_SCALE = 1.4;

type MessageKind = 'error' | 'finished' | 'cued' | 'audioOnly';

const MESSAGE_ICONS: Record<MessageKind, IconName> = {
  error: 'alert-circle-outline',
  finished: 'checkmark-circle-outline',
  cued: 'film-outline',
  audioOnly: 'volume-high-outline',
};

function getMessageKind(state: PlaybackState): MessageKind | null {
  const { errorMessage, isStopped, recording, timeMs } = state;
  if (errorMessage !== null) return 'error';
  if (isStopped) return hasFinishedClips(state) ? 'finished' : 'cued';
  const file = recording?.files[recording.timeline.locateTime(timeMs).fileIndex];
  return file?.hasVideo === false ? 'audioOnly' : null;
}

interface CaptionsProps {
  playback: Playback;
  transcriptId: string;
  position: LinePosition;
  isFullScreen: boolean;
}

/** The legend of restricted testimony shows even with captions off, and no caption shows without it. */
function Captions({ playback, transcriptId, position, isFullScreen }: CaptionsProps): ReactNode {
  const showsCaptions = useStore(playback.store, (state) => state.showsCaptions);
  const status = useTestimonyStatus(transcriptId);
  const [page] =
    useQueryValue(useTextQuery(getPages, transcriptId, position.page, position.page)) ?? [];
  if (!status) return null;
  const legend = status.getLegend(createLineRange(position));
  const text = page?.lines.find(({ line }) => line === position.line)?.text;
  return (
    <View style={styles.captions}>
      {legend && (
        <AppText
          variant={isFullScreen ? 'body' : 'caption'}
          isSemibold
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.label, styles.legend]}
        >
          {legend.text}
        </AppText>
      )}
      {showsCaptions && text !== undefined && (
        <AppText
          testID="video-caption"
          variant={isFullScreen ? 'heading' : 'body'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {collapseWhitespace(text)}
        </AppText>
      )}
    </View>
  );
}

interface VideoSurfaceProps {
  playback: Playback;
  /** True for the surface of the full-screen player. Only one surface at a time has the picture. */
  isFullScreen?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The picture, with its cover and captions. */
export function VideoSurface({
  playback,
  isFullScreen = false,
  style,
}: VideoSurfaceProps): ReactNode {
  const { store, player } = playback;
  const hasPicture = useStore(store, (state) => state.isFullScreen === isFullScreen);
  const isCovered = useStore(store, (state) => state.isCovered);
  const isEstimated = useStore(store, (state) => state.isEstimated && !state.isCovered);
  const transcriptId = useStore(store, (state) => state.recording?.transcriptId);
  const spokenLine = useStore(store, (state) => state.spokenLine);
  const messageKind = useStore(store, getMessageKind);
  const errorMessage = useStore(store, (state) => state.errorMessage);

  return (
    <View style={[styles.surface, style]}>
      {hasPicture && <player.View />}
      {isCovered && <View testID="video-cover" style={[StyleSheet.absoluteFill, styles.surface]} />}
      {messageKind && (
        <View style={styles.message}>
          <Icon name={MESSAGE_ICONS[messageKind]} size={32} color="paper" />
          <AppText
            variant="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.messageText}
          >
            {messageKind === 'error' ? errorMessage : t(`video.player.${messageKind}`)}
          </AppText>
        </View>
      )}
      {hasPicture && !isCovered && transcriptId && spokenLine && (
        <Captions
          playback={playback}
          transcriptId={transcriptId}
          position={spokenLine}
          isFullScreen={isFullScreen}
        />
      )}
      {isEstimated && !isFullScreen && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.label, styles.estimate]}
        >
          {t('video.player.estimated')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: VIDEO_COLORS.background, overflow: 'hidden' },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  messageText: { color: VIDEO_COLORS.text, textAlign: 'center' },
  captions: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: {
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: 6,
    overflow: 'hidden',
    textAlign: 'center',
    color: VIDEO_COLORS.text,
    backgroundColor: VIDEO_COLORS.captionBackground,
  },
  legend: { color: VIDEO_COLORS.legend },
  estimate: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
