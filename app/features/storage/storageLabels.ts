import { format } from 'date-fns/format';
import type { StorageConnection } from '@/data/core/entities';
import { t } from '@/i18n';
import type { RemoteEntry } from '@/platform/storageSource';
import { formatFileSize } from '@/data/files/formatFileSize';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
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

/** Formats what is known of `Apr 14, 2026 · 52 KB`. */
export function formatFileDetails({ modifiedTime, size }: RemoteEntry): string | undefined {
  const details = [
    modifiedTime !== null && formatCalendarDate(format(modifiedTime, 'yyyy-MM-dd')),
    size !== null && formatFileSize(size),
  ];
  return details.filter(Boolean).join(' · ') || undefined;
}
