import { useRef, useState, type ReactNode } from 'react';
import { ColorDot } from '@/components/ui/ColorDot';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { useDialogs } from '@/components/overlays/useDialogs';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import {
  loadImportTarget,
  type ImportTarget,
} from '@/features/trial-designations/list-import/importDesignationList';
import type { DesignationList } from '@/features/trial-designations/list-parser/designationList';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ListInput } from './components/ListInput';
import { ListPreview } from './components/ListPreview';

export function ImportDesignationListScreen({
  navigation,
  route,
}: ScreenProps<'ImportDesignationList'>): ReactNode {
  const targetQuery = useQuery(loadImportTarget, route.params.issueCodeId);
  const issueCode = targetQuery.value?.issueCode;
  const { confirmDiscard } = useDialogs();
  const [text, setText] = useState('');
  const [list, setList] = useState<DesignationList | null>(null);
  const isImportedRef = useRef(false);
  useLeaveGuard(
    text.trim() !== '' || list !== null,
    async () => isImportedRef.current || confirmDiscard(),
  );

  function finishImport(): void {
    isImportedRef.current = true;
    navigation.goBack();
  }

  function renderStep(target: ImportTarget): ReactNode {
    if (target.eligibleTranscripts.length === 0) {
      const { caseId } = target.issueCode;
      return (
        <EmptyState
          icon="document-text-outline"
          title={t('trial.import.noTranscripts.title')}
          message={t('trial.import.noTranscripts.message')}
        >
          <Button
            label={t('trial.import.noTranscripts.action')}
            onPress={() => navigation.navigate('Import', { caseId, kind: 'transcript' })}
          />
        </EmptyState>
      );
    }
    if (!list) {
      return (
        <ListInput
          transcripts={target.transcripts}
          text={text}
          onChangeText={setText}
          onParsed={setList}
        />
      );
    }
    return (
      <ListPreview
        target={target}
        list={list}
        onChangeList={() => setList(null)}
        onImported={finishImport}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={t('trial.import.title')}
        subtitle={issueCode && t('trial.import.subtitle', { name: issueCode.name })}
        leading={issueCode && <ColorDot color={issueCode.color} size={16} />}
      />
      <QueryView query={targetQuery}>{renderStep}</QueryView>
    </Screen>
  );
}
