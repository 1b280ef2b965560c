import type { LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import type { Tool } from '@/screens/reader/components/ToolRow';
import { useContent, useReaderStores } from '@/screens/reader/stores/readerStores';

/** Returns the tool that plays `range` and calls `onPlay`, or null if there is no video. */
export function usePlayTool(range: LineRange, onPlay: () => void): Tool | null {
  const { panels } = useReaderStores();
  if (!useContent((content) => content.hasMedia)) return null;
  return {
    label: t('video.play'),
    icon: 'play-outline',
    run() {
      onPlay();
      panels.setState({ videoPane: { range }, exhibitPane: null, exhibitOrigin: null });
    },
  };
}
