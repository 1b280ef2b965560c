import { useState, type ReactNode } from 'react';
import { OutlineKindChoice } from '@/components/outlines/useOutlineForm';
import { ReportWorkspace } from '@/components/reports/ReportWorkspace';
import { FormSection } from '@/components/ui/FormSection';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Outline } from '@/data/core/outline';
import { getOutline } from '@/data/repositories/outlineRepository';
import type { OutlineRequest } from '@/features/outlines/buildOutlineDocument';
import type { OutlineOrder } from '@/features/outlines/loadOutline';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

function ExportForm({ outline, order }: { outline: Outline; order: OutlineOrder }): ReactNode {
  const [request, setRequest] = useState<OutlineRequest>({
    type: 'outline',
    caseId: outline.caseId,
    outlineId: outline.id,
    layout: outline.kind,
    order,
    includesQuotations: outline.kind === 'cross',
  });
  const updateRequest = (changes: Partial<OutlineRequest>): void =>
    setRequest({ ...request, ...changes });
  return (
    <ReportWorkspace request={request}>
      <FormSection title={t('outlines.export.layout')}>
        <OutlineKindChoice
          label={t('outlines.export.layout')}
          value={request.layout}
          onChange={(layout) =>
            updateRequest({
              layout,
              order: layout === 'chronology' ? 'date' : 'user',
              includesQuotations: layout === 'cross',
            })
          }
        />
      </FormSection>
      <FormSection title={t('outlines.export.options')}>
        <SwitchRow
          label={t('outlines.export.quotations')}
          hint={t('outlines.export.quotationsHint')}
          value={request.includesQuotations}
          onChange={(includesQuotations) => updateRequest({ includesQuotations })}
        />
        <SwitchRow
          label={t('outlines.export.sortByDate')}
          hint={t('outlines.export.sortByDateHint')}
          value={request.order === 'date'}
          onChange={(isOn) => updateRequest({ order: isOn ? 'date' : 'user' })}
        />
      </FormSection>
    </ReportWorkspace>
  );
}

export function OutlineExportScreen({ route }: ScreenProps<'OutlineExport'>): ReactNode {
  const { outlineId, order } = route.params;
  const outlineQuery = useQuery(getOutline, outlineId);
  return (
    <Screen>
      <Header title={t('outlines.exportToWord')} subtitle={outlineQuery.value?.title} />
      <QueryView query={outlineQuery}>
        {(outline) => <ExportForm outline={outline} order={order} />}
      </QueryView>
    </Screen>
  );
}
