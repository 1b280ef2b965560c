import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeFormat, useCopyFormatRequest } from '@/components/file-questions/formatRequest';
import { QuestionForm } from '@/components/file-questions/QuestionForm';
import { UncitedTestimony } from '@/components/file-questions/UncitedTestimony';
import { TestimonyExcerpt } from '@/components/testimony/TestimonyExcerpt';
import { TranscriptDetailsForm } from '@/components/transcript-details/TranscriptDetailsForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { FormSection } from '@/components/ui/FormSection';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { LoadingState } from '@/components/ui/QueryView';
import type { Transcript } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import {
  findDuplicateItemIds,
  getUnsupportedFormat,
  isRetryable,
  type ImportItem,
} from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import type { TranscriptSummary } from '@/features/transcript-import/importTranscript';
import { t } from '@/i18n';
import { describeItemStatus } from '@/screens/import/describeItemStatus';

interface TranscriptPanelProps {
  queue: ImportQueue;
  itemId: string;
  transcripts: readonly Transcript[];
}

function formatExtent({ firstPage, lastPage, pageCount, lineCount }: TranscriptSummary): string {
  const rangeKey = pageCount === 1 ? 'fileImport.panel.singlePage' : 'fileImport.panel.pageRange';
  return compact([
    t(rangeKey, { firstPage, lastPage }),
    // The count adds something only for an excerpt or a later volume.
    pageCount !== lastPage && t('common.pageCount', { count: pageCount }),
    t('fileImport.panel.lineCount', { count: lineCount }),
  ]).join(' · ');
}

function PanelHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <IconTile icon="document-text-outline" />
      <View style={styles.titles}>
        <AppText isSemibold role="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

interface ItemStatusPanelProps {
  item: ImportItem;
  onRetry: () => void;
}

/** Replaces the confirm step while `item` is being processed, and after it failed or was imported. */
function ItemStatusPanel({ item, onRetry }: ItemStatusPanelProps): ReactNode {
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
          <AppText variant="secondary" color="textSecondary" style={[styles.detail, styles.format]}>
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

/** The confirm step of one file, or the reason why it has none. It fills its parent. */
export function TranscriptPanel({ queue, itemId, transcripts }: TranscriptPanelProps): ReactNode {
  const items = useStore(queue.store, (state) => state.items);
  const item = items.find(({ id }) => id === itemId);
  if (!item) return null;
  if (item.status === 'question') {
    const { question } = item;
    return (
      <FormScrollView>
        <PanelHeading title={t(`fileImport.${question.kind}.title`)} subtitle={item.source.name} />
        <QuestionForm
          question={question}
          onAnswer={(choices) => queue.answerQuestion([itemId], choices)}
        />
        {/* The footer has this button when the file is the only one. */}
        {question.kind === 'convert' && items.length > 1 && (
          <Button
            label={t('fileImport.convert.action')}
            onPress={() => queue.answerQuestion([itemId], { convert: true })}
          />
        )}
      </FormScrollView>
    );
  }
  if (item.status !== 'valid' || item.draft.kind !== 'transcript') {
    return <ItemStatusPanel item={item} onRetry={() => queue.retryItems(itemId)} />;
  }

  const { draft } = item;
  const otherDetails = items.flatMap((other) =>
    other !== item && 'draft' in other && other.draft.kind === 'transcript'
      ? other.draft.details
      : [],
  );
  return (
    <FormScrollView>
      <PanelHeading title={item.source.name} subtitle={formatExtent(draft.summary)} />
      {findDuplicateItemIds(items, transcripts).has(itemId) && (
        <Notice tone="warning" icon="copy-outline" message={t('fileImport.panel.duplicate')} />
      )}
      {item.file.choices?.readingId !== undefined && (
        <Notice message={t('fileImport.reading.chosen')}>
          <Button
            variant="plain"
            label={t('fileImport.reading.change')}
            onPress={() =>
              queue.answerQuestion([itemId], { readingId: undefined, typedPageNumbers: {} })
            }
          />
        </Notice>
      )}
      <UncitedTestimony
        file={item.file}
        summary={draft.summary}
        onChange={({ file, summary }) => queue.updateDraft(itemId, { ...draft, summary }, file)}
        onClear={() => queue.answerQuestion([itemId], { typedPageNumbers: {} })}
      />
      <TranscriptDetailsForm
        draft={draft.details}
        otherTranscripts={[...transcripts, ...otherDetails]}
        onChange={(details) => queue.updateDraft(itemId, { ...draft, details })}
      />
      {draft.summary.sampleLines.length > 0 && (
        <FormSection
          title={t('fileImport.panel.numbering')}
          hint={t('fileImport.panel.numberingHint')}
        >
          <Card>
            <View accessible style={styles.sampleLines}>
              <TestimonyExcerpt lines={draft.summary.sampleLines} showsPages />
            </View>
          </Card>
        </FormSection>
      )}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: 340, textAlign: 'center' },
  format: { marginBottom: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sampleLines: { padding: SPACING.sm },
  titles: { flex: 1 },
});
