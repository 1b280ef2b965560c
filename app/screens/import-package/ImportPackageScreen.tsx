import type { ReactNode } from 'react';
import { usePickPackage } from '@/components/storage/usePickPackage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PackagePreview } from './components/PackagePreview';
import { useOpenedPackage } from './hooks/useOpenedPackage';

export function ImportPackageScreen({
  route,
  navigation,
}: ScreenProps<'ImportPackage'>): ReactNode {
  const { file } = route.params;
  const result = useOpenedPackage(file.uri);
  const chooseAnotherFile = usePickPackage((newFile) => navigation.setParams({ file: newFile }));

  return (
    <Screen>
      <Header title={t('casePackage.import.title')} subtitle={file.name} />
      {result === null && <LoadingState message={t('casePackage.import.reading')} />}
      {result?.status === 'opened' && <PackagePreview {...result} fileSize={file.size} />}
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
