import type { ReactNode } from 'react';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { useDialogs } from '@/components/overlays/useDialogs';
import { QueryView } from '@/components/ui/QueryView';
import type { ImportPreview } from '@/features/trial-designations/list-import/buildImportPreview';
import {
  importDesignationList,
  type ImportTarget,
} from '@/features/trial-designations/list-import/importDesignationList';
import type { DesignationList } from '@/features/trial-designations/list-parser/designationList';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useImportPreview } from '@/screens/import-designation-list/hooks/useImportPreview';
import { PreviewList } from './PreviewList';

function formatStatus({ rowCountByStatus, unresolvedCount }: ImportPreview): string {
  const counts = {
    new: rowCountByStatus.new,
    updated: rowCountByStatus.updated,
    unsettled: unresolvedCount,
    repeated: rowCountByStatus.repeated + rowCountByStatus.existing,
    leftOut: rowCountByStatus.leftOut,
  };
  return (['new', 'updated', 'unsettled', 'repeated', 'leftOut'] as const)
    .filter((key) => key === 'new' || counts[key] > 0)
    .map((key) => t(`trial.import.counts.${key}`, { total: counts[key] }))
    .join(' · ');
}

function countImportedRanges({ rowCountByStatus }: ImportPreview): number {
  return rowCountByStatus.new + rowCountByStatus.updated;
}

interface ListPreviewProps {
  target: ImportTarget;
  list: DesignationList;
  onChangeList: () => void;
  onImported: () => void;
}

export function ListPreview({
  target,
  list,
  onChangeList,
  onImported,
}: ListPreviewProps): ReactNode {
  const data = useData();
  const { confirm, confirmDiscard, runWithProgress } = useDialogs();
  const { showToast } = useToast();
  const state = useImportPreview(target, list);

  const changeList = useAction(async () => {
    const { rangesByEntry, transcriptIdByEntry } = state.choices;
    const hasCorrections = Object.keys({ ...rangesByEntry, ...transcriptIdByEntry }).length > 0;
    if (!hasCorrections || (await confirmDiscard())) onChangeList();
  });

  const importList = useAction(async (preview: ImportPreview) => {
    const isConfirmed =
      preview.unresolvedCount === 0 ||
      (await confirm({
        title: t('trial.import.unsettled.title', { count: preview.unresolvedCount }),
        message: t('trial.import.unsettled.message'),
        confirmLabel: t('trial.import.unsettled.confirm'),
        cancelLabel: t('trial.import.unsettled.cancel'),
      }));
    if (!isConfirmed) return;
    const { undo } = await runWithProgress(
      { title: t('trial.import.importing'), isCancellable: false },
      () => importDesignationList(data, target.issueCode, preview),
    );
    showToast(t('trial.import.imported', { count: countImportedRanges(preview) }), { undo });
    onImported();
  });

  return (
    <QueryView query={state.query}>
      {(preview) => (
        <>
          <PreviewList target={target} list={list} preview={preview} state={state} />
          <FooterBar status={formatStatus(preview)}>
            <FooterButton
              variant="secondary"
              label={t('trial.import.changeList')}
              onPress={() => changeList()}
            />
            <FooterButton
              label={t('trial.import.importRanges', { count: countImportedRanges(preview) })}
              disabled={!state.isCurrent || countImportedRanges(preview) === 0}
              onPress={() => importList(preview)}
            />
          </FooterBar>
        </>
      )}
    </QueryView>
  );
}
