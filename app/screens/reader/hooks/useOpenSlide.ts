import type { LineRange } from '@/data/ranges/lineRange';
import { useAppNavigation } from '@/navigation/routes';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

export function useOpenSlide(): (range: LineRange) => void {
  const navigation = useAppNavigation();
  const { transcriptId } = useReaderStores();
  return (range) =>
    navigation.navigate('ReportPreview', {
      kind: 'request',
      request: { type: 'slide', transcriptId, range },
    });
}
