import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeFormat, useCopyFormatRequest } from '@/components/file-questions/formatRequest';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/QueryView';
import {
  getUnsupportedFormat,
  isRetryable,
  type ImportItem,
} from '@/features/file-import/importItem';
import { t } from '@/i18n';
import { describeItemStatus } from '@/screens/import/describeItemStatus';

interface ItemStatusPanelProps {
  item: ImportItem;
  onRetry: () => void;
}

/** Replaces the confirm step while a file is being worked on, or after it has ended. */
export function ItemStatusPanel({ item, onRetry }: ItemStatusPanelProps): ReactNode {
  const { status } = item;
  const copyFormatRequest = useCopyFormatRequest();
  const format = getUnsupportedFormat(item);
  const { icon, color, text } = describeItemStatus(item);
  const hasError = status === 'failed' || status === 'rejected';
  const hasEnded = hasError || status === 'cancelled' || status === 'imported';
  if (!hasEnded || icon === null) return <LoadingState message={text} />;
  return (
    <EmptyState
      icon={icon}
      iconColor={color}
      title={t(`fileImport.panel.${status}`)}
      message={hasError ? text : t(`fileImport.panel.${status}Message`)}
    >
      <AppText variant="secondary" isSemibold numberOfLines={3} style={styles.detail}>
        {item.source.name}
      </AppText>
      {format && (
        <>
          <AppText variant="secondary" color="textSecondary" style={styles.detail}>
            {describeFormat(format)}
          </AppText>
          <Button
            variant="secondary"
            icon="copy-outline"
            label={t('fileImport.format.copy')}
            onPress={() => copyFormatRequest(item.source.name)}
          />
        </>
      )}
      {isRetryable(item) && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ detail: { maxWidth: 340, textAlign: 'center' } });
