import type { ReactNode } from 'react';
import { CaseChoiceSheet } from '@/components/incoming-files/CaseChoiceSheet';
import { usePickPackage } from '@/components/storage/usePickPackage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { withZipExtension } from '@/features/deliveries/unpackDelivery';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PackagePreview } from './components/PackagePreview';
import { useOpenedPackage } from './hooks/useOpenedPackage';

export function ImportPackageScreen({
  route,
  navigation,
}: ScreenProps<'ImportPackage'>): ReactNode {
  const { file } = route.params;
  const result = useOpenedPackage(file);
  const openOverlay = useOverlay();
  const importDelivery = useAction(async () => {
    const caseId = await openOverlay<string>((close) => (
      <CaseChoiceSheet fileName={file.name} onClose={close} />
    ));
    if (caseId === undefined) return;
    navigation.replace('CaseHome', { caseId });
    navigation.push('Import', { caseId, kind: 'transcript', files: [withZipExtension(file)] });
  });
  const chooseAnotherFile = usePickPackage((newFile) => navigation.setParams({ file: newFile }));

  return (
    <Screen>
      <Header title={t('casePackage.import.title')} subtitle={file.name} />
      {result === null && <LoadingState message={t('casePackage.import.reading')} />}
      {result?.status === 'opened' && <PackagePreview {...result} fileSize={file.size} />}
      {result?.status === 'delivery' && (
        <EmptyState
          icon="archive-outline"
          title={t('fileImport.delivery.title')}
          message={t('fileImport.delivery.message')}
        >
          <Button label={t('fileImport.delivery.chooseCase')} onPress={importDelivery} />
          <Button
            variant="plain"
            label={t('casePackage.import.chooseAnother')}
            onPress={chooseAnotherFile}
          />
        </EmptyState>
      )}
      {result?.status === 'refused' && (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title={t('casePackage.import.refused')}
          message={result.message}
        >
          <Button label={t('casePackage.import.chooseAnother')} onPress={chooseAnotherFile} />
        </EmptyState>
      )}
    </Screen>
  );
}
