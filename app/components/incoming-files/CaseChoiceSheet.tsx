import type { ReactNode } from 'react';
import { listCases } from '@/data/repositories/caseRepository';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useCaseDialogs } from '@/components/cases/useCaseDialogs';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/ui/QueryView';

interface CaseChoiceSheetProps {
  fileName: string;
  onClose: (caseId?: string) => void;
}

/** Asks which case receives a file. */
export function CaseChoiceSheet({ fileName, onClose }: CaseChoiceSheetProps): ReactNode {
  const casesQuery = useQuery(listCases);
  const { promptToCreateCase } = useCaseDialogs();
  const createCase = useAction(async () => {
    const newCase = await promptToCreateCase();
    if (newCase) onClose(newCase.id);
  });
  return (
    <Sheet
      title={t('fileImport.incoming.title')}
      subtitle={fileName}
      dismissesOnOutsideTap={false}
      onDismiss={onClose}
    >
      <QueryView query={casesQuery}>
        {(cases) =>
          cases.map(({ id, name, transcriptCount }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('common.transcriptCount', { count: transcriptCount })}
              aria-label={t('fileImport.incoming.importInto', { name })}
              leading={<IconTile icon="briefcase-outline" />}
              onPress={() => onClose(id)}
            />
          ))
        }
      </QueryView>
      <ListRow
        title={t('caseList.newCase')}
        titleColor="primary"
        isSemibold
        aria-label={t('caseList.newCase')}
        leading={<IconTile icon="add" />}
        hasSeparator={false}
        onPress={createCase}
      />
    </Sheet>
  );
}
