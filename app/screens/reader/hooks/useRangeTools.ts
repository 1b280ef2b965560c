import { compact } from 'es-toolkit';
import { useAddToOutline } from '@/components/outlines/useAddToOutline';
import { useCopyTestimony } from '@/components/testimony/useCopyTestimony';
import type { LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import type { Tool } from '@/screens/reader/components/ToolRow';
import { useContent, useReaderStores } from '@/screens/reader/stores/readerStores';

interface RangeToolOptions {
  /** The text of the new item, if the range is added to an outline. */
  outlineText?: string | null;
  /** Called once the range is copied or cited, and just before it plays. */
  onDone?: () => void;
}

/** Returns the tools that a selection and a designation share: Copy, Outline, Slide and Play. */
export function useRangeTools(range: LineRange, { outlineText, onDone }: RangeToolOptions): Tool[] {
  const navigation = useAppNavigation();
  const { transcriptId, content, panels } = useReaderStores();
  const hasMedia = useContent((state) => state.hasMedia);
  const copyTestimony = useCopyTestimony();
  const addToOutline = useAddToOutline();

  return compact<Tool | false>([
    {
      label: t('reader.tools.copy'),
      icon: 'copy-outline',
      async run() {
        await copyTestimony([{ transcript: content.getState().transcript, range }]);
        onDone?.();
      },
    },
    {
      label: t('outlines.add.tool'),
      hint: t('outlines.add.title'),
      icon: 'list-outline',
      async run() {
        if (await addToOutline({ transcriptId, range }, outlineText)) onDone?.();
      },
    },
    {
      label: t('reader.tools.slide'),
      hint: t('reader.tools.slideHint'),
      icon: 'easel-outline',
      run: () =>
        navigation.navigate('ReportPreview', {
          kind: 'request',
          request: { type: 'slide', transcriptId, range },
        }),
    },
    hasMedia && {
      label: t('video.play'),
      icon: 'play-outline',
      run() {
        onDone?.();
        panels.setState({ videoPane: { range }, exhibitPane: null, exhibitOrigin: null });
      },
    },
  ]);
}
