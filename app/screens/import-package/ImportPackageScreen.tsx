import { useState, type ReactNode } from 'react';
import { CaseChoiceSheet } from '@/components/incoming-files/CaseChoiceSheet';
import { usePickPackage } from '@/components/storage/usePickPackage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { Case } from '@/data/core/entities';
import { withZipExtension } from '@/features/deliveries/unpackDelivery';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PackagePreview } from './components/PackagePreview';
import { useOpenedPackage } from './hooks/useOpenedPackage';
import { MergeOffer } from './merge/MergeOffer';
import { MergePreview } from './merge/MergePreview';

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

  const [choice, setChoice] = useState<{ uri: string; target: Case }>();
  const merge = result?.status === 'opened' ? result.merge : null;
  const isReview = merge?.incoming.isReview ?? false;
  // A review file can only be merged, so there is nothing to ask if its own case is here once.
  const onlyTarget =
    isReview && merge?.targets.isSameCase && merge.targets.cases.length === 1
      ? merge.targets.cases[0]
      : undefined;
  const target = choice?.uri === file.uri ? choice.target : onlyTarget;

  if (merge && target) {
    return (
      <Screen>
        <Header
          title={t('merging.title')}
          subtitle={t('merging.subtitle', { name: target.name })}
        />
        <MergePreview caseId={target.id} incoming={merge.incoming} />
      </Screen>
    );
  }

  const mergeOffer = merge && (
    <MergeOffer
      targets={merge.targets}
      onChoose={(target) => setChoice({ uri: file.uri, target })}
    />
  );
  return (
    <Screen>
      <Header
        title={t(isReview ? 'merging.title' : 'casePackage.import.title')}
        subtitle={file.name}
      />
      {result === null && <LoadingState message={t('casePackage.import.reading')} />}
      {isReview && <FormScrollView>{mergeOffer}</FormScrollView>}
      {result?.status === 'opened' && !isReview && (
        <PackagePreview {...result} fileSize={file.size} mergeOffer={mergeOffer} />
      )}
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
