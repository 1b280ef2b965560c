import type { ReactNode } from 'react';
import { FieldButton } from '@/components/ui/FieldButton';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { IssueCodeFilterSheet, type IssueCodeChoices } from './IssueCodeFilterSheet';

type IssueCodeFilterFieldProps = IssueCodeChoices & { onChange: (selectedIds: string[]) => void };

export function IssueCodeFilterField({
  onChange,
  ...choices
}: IssueCodeFilterFieldProps): ReactNode {
  const openOverlay = useOverlay();
  const names = choices.issueCodes
    .filter(({ id }) => choices.selectedIds.includes(id))
    .map(({ name }) => name);

  function formatSelection(): string {
    if (names.length === 0) return t('reports.form.allIssueCodes');
    return t('reports.form.selectedIssueCodes', { count: names.length, names: names.join(', ') });
  }

  async function showSheet(): Promise<void> {
    const selectedIds = await openOverlay<string[]>((close) => (
      <IssueCodeFilterSheet {...choices} onClose={close} />
    ));
    if (selectedIds) onChange(selectedIds);
  }

  return (
    <FieldButton
      label={t('reports.facts.issueCodes')}
      text={formatSelection()}
      onPress={showSheet}
    />
  );
}
