import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { preventLineBreaks } from '@/components/ui/preventLineBreaks';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { getLinkReference } from '@/features/exhibits/exhibitLinks';
import { isRetryable, type ImportItem } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { describeItemStatus } from '@/screens/import/describeItemStatus';

interface ImportItemRowProps {
  queue: ImportQueue;
  item: ImportItem;
  isDuplicate: boolean;
  isSelected: boolean;
  /** While an import runs, the list cannot be changed. */
  isLocked: boolean;
  exhibitOwnerId: string | null;
  onPress: ((item: ImportItem) => void) | undefined;
}

function getTitles(item: ImportItem): { title: string; subtitle?: string } {
  const fileName = item.source.name;
  if (!('draft' in item)) return { title: fileName };
  if (item.draft.kind === 'exhibit') return { title: item.draft.label, subtitle: fileName };
  const { details, summary } = item.draft;
  const facts = [
    details.deponent.trim(),
    details.date && formatCalendarDate(details.date),
    details.volume && t('common.volume', { volume: details.volume }),
    preventLineBreaks(t('common.pageCount', { count: summary.pageCount })),
  ];
  return { title: fileName, subtitle: facts.filter(Boolean).join(' · ') };
}

/** For an exhibit that is ready, says whether testimony will link to it. */
function describeExhibitLink(item: ImportItem, transcriptId: string | null): string | null {
  if (item.status !== 'valid' || item.draft.kind !== 'exhibit' || item.errorMessage) return null;
  const reference = getLinkReference({ label: item.draft.label, transcriptId });
  return reference
    ? t('fileImport.exhibit.linksFrom', { number: reference.number })
    : t('fileImport.exhibit.noLink');
}

export const ImportItemRow = memo(function ImportItemRow({
  queue,
  item,
  isDuplicate,
  isSelected,
  isLocked,
  exhibitOwnerId,
  onPress,
}: ImportItemRowProps): ReactNode {
  const { colors } = useTheme();
  const { name } = item.source;
  const { title, subtitle } = getTitles(item);
  const { icon, color, text } = describeItemStatus(item, isDuplicate);
  const linkText = describeExhibitLink(item, exhibitOwnerId);
  const statusText = linkText ?? text;
  // Status colors lack contrast on the selection's tint.
  const statusColor = linkText || isSelected ? 'textSecondary' : color;
  const isRemovable = !isLocked && item.status !== 'imported';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isSemibold
      isSelected={isSelected}
      aria-label={[title, subtitle, statusText].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress(item))}
      leading={
        icon ? (
          <IconTile icon={icon} color={color} />
        ) : (
          <ActivityIndicator color={colors.primary} aria-hidden style={styles.spinner} />
        )
      }
      accessory={
        isRemovable ? (
          <>
            {isRetryable(item) && (
              <IconButton
                icon="refresh"
                size={21}
                color="primary"
                label={t('fileImport.retryFile', { name })}
                onPress={() => queue.retryItems(item.id)}
              />
            )}
            <IconButton
              icon="close"
              size={20}
              color="textSecondary"
              label={t('fileImport.remove', { name })}
              onPress={() => queue.removeItem(item.id)}
            />
          </>
        ) : (
          <View style={styles.emptyAccessory} />
        )
      }
    >
      <AppText variant="secondary" color={statusColor}>
        {statusText}
      </AppText>
      {item.status === 'downloading' && (
        <View style={styles.progress}>
          <ProgressBar label={name} fraction={item.percentage / 100} />
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  spinner: { width: 40, height: 40 },
  // As wide as the button that it replaces, so that the text does not reflow.
  emptyAccessory: { width: TOUCH_TARGET },
  progress: { marginTop: SPACING.xs },
});
