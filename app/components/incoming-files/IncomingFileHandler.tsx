import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useDialogs } from '@/components/overlays/useDialogs';
import { getUserMessage } from '@/data/core/errors';
import { withZipExtension } from '@/features/deliveries/unpackDelivery';
import { detectFileKind } from '@/features/file-import/checkSourceFile';
import type { ImportKind } from '@/features/file-import/importItem';
import { useData, useServices } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { RouteParams } from '@/navigation/routes';
import type { PickedFile } from '@/platform/fileSystem';
import { CaseChoiceSheet } from './CaseChoiceSheet';

/**
 * Routes a file sent with "Open in Pageline" to its screen. It pushes screens and closes none, so
 * work in progress stays below them. Mount it once, inside the navigation container.
 */
export function IncomingFileHandler(): null {
  const services = useServices();
  const data = useData();
  const navigation = use(NavigationContainerRefContext);
  const openOverlay = useOverlay();
  const { runWithProgress } = useDialogs();
  const { showToast } = useToast();
  // Files that arrive while the user is choosing a case go to the same case.
  const pendingFilesRef = useRef<{ file: PickedFile; kind: ImportKind }[]>([]);

  function pushScreen<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]): void {
    navigation?.dispatch(StackActions.push(name, params));
  }

  function isCaseHomeShown(caseId: string): boolean {
    const route = navigation?.getCurrentRoute();
    return route?.name === 'CaseHome' && isEqual(route.params, { caseId });
  }

  async function routeFile(file: PickedFile): Promise<void> {
    const kind = await runWithProgress(
      { title: t('fileImport.delivery.opening'), isCancellable: false },
      () => detectFileKind(data, file),
    );
    if (kind === 'package') return pushScreen('ImportPackage', { file });
    const pendingFile =
      kind === 'delivery'
        ? { file: withZipExtension(file), kind: 'transcript' as const }
        : { file, kind };
    if (pendingFilesRef.current.push(pendingFile) > 1) return;
    const caseId = await openOverlay<string>((close) => (
      <CaseChoiceSheet fileName={file.name} onClose={close} />
    ));
    const pendingFiles = pendingFilesRef.current.splice(0);
    if (caseId === undefined) {
      for (const { file } of pendingFiles) await data.files.discardFile(file.uri);
      return;
    }
    if (!isCaseHomeShown(caseId)) pushScreen('CaseHome', { caseId });
    for (const kind of ['exhibit', 'transcript'] as const) {
      const files = pendingFiles.filter((entry) => entry.kind === kind).map(({ file }) => file);
      if (files.length > 0) pushScreen('Import', { caseId, kind, files });
    }
  }

  function showFailure(error: unknown): void {
    showToast(getUserMessage(error, t('fileImport.incoming.failed')));
  }

  const handleFile = useEffectEvent((file: PickedFile) => routeFile(file).catch(showFailure));
  const handleError = useEffectEvent(showFailure);
  useEffect(
    () =>
      services.subscribeToIncomingFiles(
        (file) => handleFile(file),
        (error) => handleError(error),
      ),
    [services],
  );
  return null;
}
