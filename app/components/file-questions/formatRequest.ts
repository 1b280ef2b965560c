import type { UnsupportedFormat } from '@/features/transcript-import/readTranscriptFile';
import { useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

export function describeFormat(format: UnsupportedFormat): string {
  return `${t(`fileImport.format.names.${format}`)} ${t('fileImport.format.advice')}`;
}

/** Returns a handler that copies a message which asks the reporter for `fileName` as text. */
export function useCopyFormatRequest(): (fileName: string) => Promise<void> {
  const { copyText } = useServices();
  const { showToast } = useToast();
  return useAction(async (fileName: string) => {
    await copyText(t('fileImport.format.request', { fileName }));
    showToast(t('fileImport.format.copied'));
  });
}
