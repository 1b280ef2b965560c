import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  getSharedKind,
  hasUnsavedFiles,
  isExcluded,
  listReadyItems,
  isRetryable,
  needsAttention,
  needsConversion,
  type ImportItem,
} from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

interface ImportFooterProps {
  queue: ImportQueue;
  onImport: () => void;
}

/** `3 imported · 2 ready · 1 needs attention` */
function summarizeItems(items: readonly ImportItem[]): string {
  const importedCount = items.filter(({ status }) => status === 'imported').length;
  const readyCount = listReadyItems(items).filter((item) => !needsAttention(item)).length;
  const attentionCount = items.filter(needsAttention).length;
  const excludedCount = items.filter(isExcluded).length;
  return compact([
    importedCount > 0 && t('fileImport.summary.imported', { total: importedCount }),
    readyCount > 0 && t('fileImport.summary.ready', { total: readyCount }),
    attentionCount > 0 && t('fileImport.summary.attention', { count: attentionCount }),
    excludedCount > 0 && t('fileImport.summary.excluded', { total: excludedCount }),
  ]).join(' · ');
}

/** Progress and Cancel while the queue is busy; otherwise a summary and the next step. */
export function ImportFooter({ queue, onImport }: ImportFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const { items, activity } = useStore(queue.store);

  if (activity) {
    const { phase, completedCount, totalCount } = activity;
    const status = t(`fileImport.activity.${phase}`, {
      fileNumber: completedCount + 1,
      totalCount,
    });
    return (
      <View>
        <ProgressBar label={status} fraction={completedCount / totalCount} />
        <FooterBar status={status}>
          <FooterButton
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => queue.cancel()}
          />
        </FooterBar>
      </View>
    );
  }

  const readyItems = listReadyItems(items);
  const readyCount = readyItems.length;
  function getMainAction(): { label: string; disabled?: boolean; onPress: () => void } {
    const [firstItem] = items;
    if (firstItem && items.length === 1 && needsConversion(firstItem)) {
      const onPress = (): Promise<void> => queue.answerQuestion([firstItem.id], { convert: true });
      return { label: t('fileImport.convert.action'), onPress };
    }
    if (readyCount === 0 && items.some(({ status }) => status === 'imported')) {
      return { label: t('common.done'), onPress: () => navigation.goBack() };
    }
    if (hasUnsavedFiles(items)) {
      const label = t(`fileImport.confirm.${getSharedKind(readyItems, queue.kind)}`, {
        count: readyCount,
      });
      return { label, disabled: readyCount === 0, onPress: onImport };
    }
    return { label: t('fileImport.chooseOtherFiles'), onPress: () => queue.clear() };
  }

  return (
    <FooterBar status={items.length > 1 ? summarizeItems(items) : undefined}>
      {items.filter(isRetryable).length > 1 && (
        <FooterButton
          label={t('fileImport.retryAll')}
          variant="secondary"
          onPress={() => queue.retryItems()}
        />
      )}
      <FooterButton {...getMainAction()} />
    </FooterBar>
  );
}
