import { round } from 'es-toolkit';
import { t } from '@/i18n';

/** `12 KB`, `3.4 MB`, `400 MB`. It counts in decimal units, as the limits do. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return t('common.size.kilobytes', { size: kilobytes });
  return t('common.size.megabytes', { size: round(kilobytes / 1000, 1) });
}
