import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Clip } from '@/features/video/clips';
import { Playback } from '@/features/video/Playback';
import { useData, useServices } from '@/hooks/appContext';
import { useScreenAwake } from '@/hooks/useScreenAwake';

/**
 * Returns a player that is released when the component unmounts, or null on its first render. It keeps the
 * screen awake while it plays, and pauses when the screen loses focus or the app is inactive.
 */
export function usePlayback(): Playback | null {
  const { files } = useData();
  const { media } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);
  useScreenAwake(isPlaying);
  const [playback, setPlayback] = useState<Playback | null>(null);

  useEffect(() => {
    const newPlayback = new Playback(media, files);
    newPlayback.store.subscribe((state, previous) => {
      if (state.isPlaying !== previous.isPlaying) setIsPlaying(state.isPlaying);
    });
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') newPlayback.pause();
    });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Only an effect can release the native player.
    setPlayback(newPlayback);
    return () => {
      subscription.remove();
      newPlayback.release();
    };
  }, [files, media]);

  useFocusEffect(useCallback(() => () => playback?.pause(), [playback]));
  return playback;
}

/** Returns the playable ones of `clips`, and keeps `playback` up to date while it plays them. */
export function usePlayableClips(playback: Playback, clips: readonly Clip[]): readonly Clip[] {
  const playableClips = useMemo(() => clips.filter(({ isPlayable }) => isPlayable), [clips]);
  const previousRef = useRef(playableClips);
  useLayoutEffect(() => {
    playback.replaceClips(previousRef.current, playableClips);
    previousRef.current = playableClips;
  }, [playableClips, playback]);
  return playableClips;
}
