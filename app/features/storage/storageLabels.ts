import { format } from 'date-fns';
import type { StorageConnection } from '../../data/core/storageConnection';
import { t } from '../../i18n';
import type { RemoteEntry } from '../../platform/storageSource';
import { formatCalendarDate } from '../transcripts/transcriptLabels';
import { splitUrlPath } from './webdav/urlPaths';

/** Returns the provider's name, or the host of a WebDAV server. */
export function getConnectionTitle({ provider, baseUrl }: StorageConnection): string {
  return baseUrl ? new URL(baseUrl).host : t(`storage.providers.${provider}`);
}

/** Names the account, and for WebDAV the directory, since one server can be connected twice. */
export function getAccountLabel({ displayName, baseUrl }: StorageConnection): string {
  const directoryName = baseUrl && splitUrlPath(new URL(baseUrl).pathname).at(-1);
  return directoryName && directoryName !== displayName
    ? `${displayName} · ${directoryName}`
    : displayName;
}

// Decimal units, as the system file pickers show them.
function formatFileSize(byteCount: number): string {
  if (byteCount < 999_000) return t('storage.size.kilobytes', { size: Math.ceil(byteCount / 1e3) });
  if (byteCount < 999e6) return t('storage.size.megabytes', { size: (byteCount / 1e6).toFixed(1) });
  return t('storage.size.gigabytes', { size: (byteCount / 1e9).toFixed(1) });
}

/** Formats what is known of `Apr 14, 2026 · 52 KB`. */
export function formatFileDetails({ modifiedTime, size }: RemoteEntry): string | undefined {
  const details = [
    modifiedTime !== null && formatCalendarDate(format(modifiedTime, 'yyyy-MM-dd')),
    size !== null && formatFileSize(size),
  ];
  return details.filter(Boolean).join(' · ') || undefined;
}
