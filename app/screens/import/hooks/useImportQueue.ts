import { once } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '@/components/overlays/useDialogs';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { suggestExhibitOwner } from '@/features/exhibits/exhibitLinks';
import { hasUnsavedFiles } from '@/features/file-import/importItem';
import { ImportQueue } from '@/features/file-import/ImportQueue';
import { toSourceFile } from '@/features/storage/sourceFile';
import { useData } from '@/hooks/appContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import type { RouteParams } from '@/navigation/routes';

/** Creates the screen's queue, and asks before the user leaves files in it behind. */
export function useImportQueue({
  caseId,
  kind,
  transcriptId,
  files,
}: RouteParams['Import']): ImportQueue {
  const data = useData();
  const { confirm } = useDialogs();
  const [queue] = useState(() => {
    const loadTranscripts = once(() => listTranscripts(data.database, caseId));
    return new ImportQueue(
      data,
      kind,
      async (label) => transcriptId ?? suggestExhibitOwner(label, await loadTranscripts()),
    );
  });

  useEffect(() => {
    if (files) void queue.addFiles(files.map(toSourceFile));
  }, [queue, files]);
  useEffect(() => () => void queue.clear(), [queue]);

  useLeaveGuard(
    useStore(queue.store, ({ items }) => hasUnsavedFiles(items)),
    async () =>
      // A finished import leaves the screen before the guard has rendered again.
      !hasUnsavedFiles(queue.store.getState().items) ||
      confirm({
        title: t('fileImport.leave.title'),
        message: t('fileImport.leave.message'),
        confirmLabel: t('fileImport.leave.confirm'),
        cancelLabel: t('fileImport.leave.cancel'),
        isDestructive: true,
      }),
  );
  return queue;
}
