import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ThemeProvider } from '@/design/theme';
import { VIDEO_COLORS } from '@/design/tokens';
import { hasEstimatedEnd, type Clip } from '@/features/video/clips';
import type { Playback } from '@/features/video/Playback';
import { useAction } from '@/hooks/useAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { CaptionsButton, PlayerControls } from './PlayerControls';
import { useTrimClip } from './useTrimClip';
import { VideoSurface } from './VideoSurface';

/** The system's full-screen player would show neither the cover nor the captions. */
function FullScreenPlayer({
  playback,
  onClose,
}: {
  playback: Playback;
  onClose: () => void;
}): ReactNode {
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const [areControlsRequested, setAreControlsRequested] = useState(false);
  useHardwareBack(() => {
    onClose();
    return true;
  });
  return (
    <ThemeProvider preference="dark">
      <StatusBar hidden />
      <SafeAreaView aria-modal style={styles.screen}>
        <Pressable
          role="button"
          aria-label={t('video.player.controls')}
          onPress={() => setAreControlsRequested(!areControlsRequested)}
          style={styles.fill}
        >
          <VideoSurface playback={playback} isFullScreen style={styles.fill} />
        </Pressable>
        {(areControlsRequested || !isPlaying) && (
          <PlayerControls playback={playback} onToggleFullScreen={onClose}>
            <CaptionsButton playback={playback} />
          </PlayerControls>
        )}
      </SafeAreaView>
    </ThemeProvider>
  );
}

/** Returns a press handler that opens full screen, unless a clip has an estimated end to confirm. */
export function useFullScreen(playback: Playback): () => Promise<void> {
  const openOverlay = useOverlay();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const trimClip = useTrimClip(playback);

  async function reviewEnds(clips: readonly Clip[]): Promise<void> {
    playback.pause();
    const isAccepted = await confirm({
      title: t('video.confirm.title'),
      message: t('video.confirm.message', { count: clips.length }),
      confirmLabel: t('video.confirm.review'),
    });
    if (!isAccepted) return;
    for (const [index, clip] of clips.entries()) {
      const subtitle = t('video.confirm.progress', { number: index + 1, total: clips.length });
      if (!(await trimClip(clip, { subtitle, requiresConfirmation: true }))) return;
    }
    showToast(t('video.confirm.done'));
  }

  return useAction(async () => {
    const estimatedClips = playback.store.getState().clips?.filter(hasEstimatedEnd) ?? [];
    if (estimatedClips.length > 0) return reviewEnds(estimatedClips);
    playback.store.setState({ isFullScreen: true });
    await openOverlay((close) => <FullScreenPlayer playback={playback} onClose={() => close()} />);
    playback.store.setState({ isFullScreen: false });
  });
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: VIDEO_COLORS.background },
  fill: { flex: 1 },
});
