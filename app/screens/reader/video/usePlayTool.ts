import type { LineRange } from '@/data/ranges/lineRange';
import { listMediaFiles } from '@/data/repositories/recordingRepository';
import { hasStoredMedia } from '@/features/video/recordings';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { Tool } from '@/screens/reader/components/ToolRow';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** Returns the tool that plays `range` and calls `onPlay`, or null if there is no video. */
export function usePlayTool(range: LineRange, onPlay: () => void): Tool | null {
  const { transcriptId, panels } = useReaderStores();
  const files = useQueryValue(useQuery(listMediaFiles, transcriptId)) ?? [];
  if (!hasStoredMedia(files)) return null;
  return {
    label: t('video.play'),
    icon: 'play-outline',
    run() {
      onPlay();
      panels.setState({ videoPane: { range }, exhibitPane: null, exhibitOrigin: null });
    },
  };
}
