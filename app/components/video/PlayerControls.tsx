import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IntegerSlider } from '@/components/ui/IntegerSlider';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { PLAYBACK_RATES, type Playback } from '@/features/video/Playback';
import { formatTime } from '@/features/video/runTimes';
import { t } from '@/i18n';

/** About two lines of testimony. */
const SKIP_MS = 5000;
/** The controls follow the system text size only this far, so that they stay in one row. */
const MAX_FONT_SCALE = 1.3;

function TimeLabel({ seconds }: { seconds: number }): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.time}
    >
      {formatTime(seconds * 1000)}
    </AppText>
  );
}

/** Spans the current clip, or else the whole recording. It renders once a second. */
function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const styles = useStyles();
  const { startMs, elapsedSeconds, totalSeconds } = useStore(
    playback.store,
    useShallow(({ clips, clipIndex, recording, timeMs }) => {
      const clip = clips?.[clipIndex];
      const startMs = clip?.start.timeMs ?? 0;
      const endMs = clip?.end.timeMs ?? recording?.timeline.durationMs ?? 0;
      return {
        startMs,
        elapsedSeconds: Math.max(0, Math.floor((timeMs - startMs) / 1000)),
        totalSeconds: Math.round((endMs - startMs) / 1000),
      };
    }),
  );
  return (
    <View style={styles.scrubber}>
      <TimeLabel seconds={elapsedSeconds} />
      <IntegerSlider
        label={t('video.player.position')}
        valueText={formatTime(elapsedSeconds * 1000)}
        range={{ min: 0, max: Math.max(1, totalSeconds) }}
        value={elapsedSeconds}
        onChange={(seconds) => {
          if (seconds !== elapsedSeconds) playback.scrubTo(startMs + seconds * 1000);
        }}
      />
      <TimeLabel seconds={totalSeconds} />
    </View>
  );
}

/** Moves by one clip, or by SKIP_MS while the whole recording plays. */
function SkipButton({ playback, step }: { playback: Playback; step: 1 | -1 }): ReactNode {
  const clips = useStore(playback.store, (state) => state.clips);
  const clipIndex = useStore(playback.store, (state) => state.clipIndex);
  const isForward = step === 1;
  if (!clips) {
    return (
      <IconButton
        icon={isForward ? 'play-forward' : 'play-back'}
        size={20}
        label={t(isForward ? 'video.player.forward' : 'video.player.back')}
        onPress={() => playback.scrubTo(playback.store.getState().timeMs + step * SKIP_MS)}
      />
    );
  }
  const targetIndex = Math.max(0, clipIndex + step);
  return (
    <IconButton
      icon={isForward ? 'play-skip-forward' : 'play-skip-back'}
      size={20}
      label={t(isForward ? 'video.player.next' : 'video.player.previous')}
      disabled={targetIndex >= clips.length}
      onPress={() => playback.playClips(clips, targetIndex)}
    />
  );
}

interface PlayerControlsProps {
  playback: Playback;
  /** Up to two icon buttons at the left edge. */
  children?: ReactNode;
  onToggleFullScreen: () => void;
}

export function PlayerControls({
  playback,
  children,
  onToggleFullScreen,
}: PlayerControlsProps): ReactNode {
  const styles = useStyles();
  const { showActions } = useDialogs();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const isFullScreen = useStore(playback.store, (state) => state.isFullScreen);
  const currentRate = useStore(playback.store, (state) => state.rate);

  const chooseRate = (event: GestureResponderEvent): Promise<void> =>
    showActions({
      title: t('video.player.speed'),
      anchor: getAnchor(event),
      actions: PLAYBACK_RATES.map((rate) => ({
        label: t('video.player.speedValue', { rate }),
        icon: rate === currentRate ? 'radio-button-on' : 'radio-button-off',
        run: () => playback.setRate(rate),
      })),
    });

  return (
    <View role="toolbar" aria-label={t('video.title')} style={styles.controls}>
      <Scrubber playback={playback} />
      <View style={styles.buttons}>
        <View style={styles.side}>{children}</View>
        <SkipButton playback={playback} step={-1} />
        <Touchable
          aria-label={t(isPlaying ? 'video.player.pause' : 'video.playClips')}
          feedback="fade"
          onPress={() => (isPlaying ? playback.pause() : playback.play())}
          style={styles.playButton}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={22} color="onPrimary" />
        </Touchable>
        <SkipButton playback={playback} step={1} />
        <View style={[styles.side, styles.rightSide]}>
          <Touchable
            aria-label={t('video.player.speedLabel', { rate: currentRate })}
            onPress={chooseRate}
            style={styles.rateButton}
          >
            <AppText variant="secondary" isSemibold maxFontSizeMultiplier={1.1}>
              {t('video.player.speedValue', { rate: currentRate })}
            </AppText>
          </Touchable>
          <IconButton
            icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
            size={21}
            label={t(isFullScreen ? 'video.player.exitFullScreen' : 'video.player.fullScreen')}
            onPress={onToggleFullScreen}
          />
        </View>
      </View>
    </View>
  );
}

export function CaptionsButton({ playback }: { playback: Playback }): ReactNode {
  const showsCaptions = useStore(playback.store, (state) => state.showsCaptions);
  return (
    <IconButton
      icon="logo-closed-captioning"
      size={21}
      color={showsCaptions ? 'primary' : 'textSecondary'}
      label={t(showsCaptions ? 'video.player.hideCaptions' : 'video.player.showCaptions')}
      onPress={() => playback.store.setState({ showsCaptions: !showsCaptions })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { paddingBottom: 6, backgroundColor: colors.background },
  scrubber: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  time: { fontVariant: ['tabular-nums'] },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  side: { flex: 1, flexDirection: 'row' },
  rightSide: { justifyContent: 'flex-end' },
  playButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.primary,
  },
  rateButton: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
