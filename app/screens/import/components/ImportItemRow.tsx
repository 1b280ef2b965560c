import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, preventLineBreaks } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { useTheme } from '@/design/theme';
import { FONTS, RADIUS, SPACING, TOUCH_TARGET } from '@/design/tokens';
import {
  getUnsupportedFormat,
  isExcluded,
  isPendingExhibit,
  isRetryable,
  needsConversion,
  type ExhibitItem,
  type ImportItem,
} from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { describeItemStatus } from '@/screens/import/describeItemStatus';

/** A row shows only the first converted lines; the confirm step shows more. */
const PREVIEW_ROW_COUNT = 2;
/** Above this font scale, a button beside a text leaves room for only one word on each line. */
export const MAX_INLINE_BUTTON_SCALE = 1.3;

interface ItemControlsProps {
  queue: ImportQueue;
  item: ImportItem;
  /** Undefined if there is no transcript to link to. */
  onLink: ((exhibits: ExhibitItem[]) => void) | undefined;
}

interface ImportItemRowProps extends ItemControlsProps {
  isDuplicate: boolean;
  isSelected: boolean;
  /** While an import runs, the list cannot be changed. */
  isLocked: boolean;
  /** Names the transcript of an exhibit. */
  ownerText: string | undefined;
  onPress: ((item: ImportItem) => void) | undefined;
}

function getTitles(item: ImportItem): { title: string; subtitle?: string } {
  const fileName = item.source.name;
  const format = getUnsupportedFormat(item);
  if (format) return { title: fileName, subtitle: t(`fileImport.format.names.${format}`) };
  if (!('draft' in item)) return { title: fileName };
  if (item.draft.kind === 'exhibit') {
    if (isExcluded(item)) return { title: fileName };
    return { title: item.draft.label, subtitle: item.delivery?.path ?? fileName };
  }
  const { details, summary } = item.draft;
  const fields = [
    details.deponent.trim(),
    details.date && formatCalendarDate(details.date),
    details.volume && t('common.volume', { volume: details.volume }),
    preventLineBreaks(t('common.pageCount', { count: summary.pageCount })),
  ];
  return { title: fileName, subtitle: fields.filter(Boolean).join(' · ') };
}

function ItemControls({ queue, item, onLink }: ItemControlsProps): ReactNode {
  const { id } = item;
  const { name } = item.source;
  const fontScale = useFontScale();
  const exhibit = isPendingExhibit(item) ? item : null;
  return (
    <>
      {isRetryable(item) && (
        <IconButton
          icon="refresh"
          size={21}
          color="primary"
          label={t('fileImport.retryFile', { name })}
          onPress={() => queue.retryItems(id)}
        />
      )}
      {needsConversion(item) && fontScale <= MAX_INLINE_BUTTON_SCALE && (
        <Button
          variant="plain"
          label={t('fileImport.convert.action')}
          aria-label={t('fileImport.convert.file', { name })}
          style={styles.convertButton}
          onPress={() => queue.answerQuestion([id], { convert: true })}
        />
      )}
      {exhibit?.draft.isChecked && onLink && (
        <IconButton
          icon="link-outline"
          size={21}
          color="primary"
          label={t('fileImport.exhibit.link', { name })}
          onPress={() => onLink([exhibit])}
        />
      )}
      {exhibit?.delivery ? (
        <Touchable
          role="checkbox"
          aria-checked={exhibit.draft.isChecked}
          aria-label={t('fileImport.exhibit.include', { name })}
          style={styles.checkbox}
          onPress={() =>
            queue.updateDraft(id, { ...exhibit.draft, isChecked: !exhibit.draft.isChecked })
          }
        >
          <CheckMark isChecked={exhibit.draft.isChecked} />
        </Touchable>
      ) : (
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('fileImport.remove', { name })}
          onPress={() => queue.removeItem(id)}
        />
      )}
    </>
  );
}

export const ImportItemRow = memo(function ImportItemRow({
  queue,
  item,
  isDuplicate,
  isSelected,
  isLocked,
  ownerText,
  onPress,
  onLink,
}: ImportItemRowProps): ReactNode {
  const { colors } = useTheme();
  const { title, subtitle } = getTitles(item);
  const { icon, color, text, textColor = color } = describeItemStatus(item, isDuplicate);
  const previewRows =
    item.status === 'question' && item.question.kind === 'convert'
      ? item.question.sampleRows.slice(0, PREVIEW_ROW_COUNT)
      : [];
  const hasControls = !isLocked && item.status !== 'imported' && item.status !== 'skipped';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isSemibold={!isExcluded(item)}
      isSelected={isSelected}
      aria-label={[title, subtitle, text, ownerText].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress(item))}
      leading={
        icon ? (
          <IconTile icon={icon} color={color} />
        ) : (
          <ActivityIndicator color={colors.primary} aria-hidden style={styles.spinner} />
        )
      }
      accessory={
        hasControls ? (
          <ItemControls queue={queue} item={item} onLink={onLink} />
        ) : (
          <View style={styles.emptyAccessory} />
        )
      }
    >
      {/* Status colors lack contrast on the selection's tint. */}
      <AppText variant="secondary" color={isSelected ? 'textSecondary' : textColor}>
        {text}
      </AppText>
      {ownerText !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {ownerText}
        </AppText>
      )}
      {previewRows.map((row, index) => (
        <AppText key={index} variant="caption" numberOfLines={3} style={styles.previewRow}>
          {row}
        </AppText>
      ))}
      {'percentage' in item && (
        <View style={styles.progress}>
          <ProgressBar label={item.source.name} fraction={item.percentage / 100} />
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  spinner: { width: 40, height: 40 },
  // As wide as the button that it replaces, so that the text does not reflow.
  emptyAccessory: { width: TOUCH_TARGET },
  convertButton: { paddingHorizontal: SPACING.xs },
  checkbox: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  previewRow: { marginTop: 2, fontFamily: FONTS.mono, fontSize: 12 },
  progress: { marginTop: SPACING.xs },
});
