import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogs } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace } from '@/data/core/names';
import { createStyles } from '@/design/theme';
import { FONTS, RADIUS, SPACING } from '@/design/tokens';
import {
  countUncitedLines,
  summarizeTranscriptFile,
  type TranscriptSummary,
} from '@/features/transcript-import/importTranscript';
import { addChoices, type TranscriptFile } from '@/features/transcript-import/readTranscriptFile';
import type { UncitedStretch } from '@/features/transcript-parser/parseResult';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

// Bounds the rendering work. The next stretch appears when one of these gets its number.
const MAX_SHOWN_STRETCH_COUNT = 20;

export interface SummarizedFile {
  file: TranscriptFile;
  summary: TranscriptSummary;
}

/** `Between pages 45 and 46 · Printed as “45A” · 12 lines` */
function describeStretch(stretch: UncitedStretch): string {
  const { previousPage, nextPage, printedLabel, testimonyLineCount } = stretch;
  const position = previousPage === null ? 'before' : nextPage === null ? 'after' : 'between';
  return [
    (previousPage ?? nextPage) !== null &&
      t(`fileImport.uncited.${position}`, { previousPage, nextPage }),
    printedLabel && t('fileImport.uncited.printed', { label: printedLabel }),
    t('fileImport.panel.lineCount', { count: testimonyLineCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Rows of a file that have no citation yet, in a frame. */
export function RawLines({ rows }: { rows: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.frame}>
      {rows.map((row, index) => (
        <AppText key={index} variant="secondary" style={styles.row}>
          {row}
        </AppText>
      ))}
    </View>
  );
}

interface StretchFormProps {
  stretch: UncitedStretch;
  onSubmit: (firstPage: number) => Promise<void> | void;
}

/** Shows the first lines of `stretch`, and asks for the number of their page. */
export function StretchForm({ stretch, onSubmit }: StretchFormProps): ReactNode {
  const styles = useStyles();
  const { promptForText } = useDialogs();
  const { sampleLines, possiblePages, pageCount, previousPage, nextPage } = stretch;
  const enterPageNumber = useAction((range: { min: number; max: number }) =>
    promptForText({
      title: t('fileImport.uncited.promptTitle'),
      message: [
        (previousPage ?? nextPage) !== null && t('fileImport.uncited.range', range),
        t('fileImport.uncited.pages', { count: pageCount }),
      ]
        .filter(Boolean)
        .join(' '),
      label: t('fileImport.uncited.label'),
      confirmLabel: t('common.save'),
      inputProps: { inputMode: 'numeric' },
      onSubmit: async (text) => {
        const page = /^\s*\d[\d,]*\s*$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;
        if (!(page >= range.min && page <= range.max)) {
          throw new UserFacingError(
            `Invalid page: text "${text}" is outside ${range.min}..${range.max}`,
            t('fileImport.uncited.invalid', range),
          );
        }
        await onSubmit(page);
      },
    }),
  );
  return (
    <View style={styles.stretch}>
      <AppText variant="secondary" isSemibold color="textSecondary" role="heading">
        {describeStretch(stretch)}
      </AppText>
      <RawLines
        rows={sampleLines.map(({ line, text }) => `${line}  ${collapseWhitespace(text)}`)}
      />
      {possiblePages ? (
        <Button
          variant="secondary"
          label={t('fileImport.uncited.enter')}
          onPress={() => enterPageNumber(possiblePages)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('fileImport.uncited.noRoom')}
        </AppText>
      )}
    </View>
  );
}

interface UncitedTestimonyProps extends SummarizedFile {
  onChange: (result: SummarizedFile) => void;
  /** Checks the file again without typed numbers, which can raise a question. */
  onClear: () => void;
}

/** Lists a file's testimony without a page number, and reads the file again with a typed one. */
export function UncitedTestimony({
  file,
  summary,
  onChange,
  onClear,
}: UncitedTestimonyProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const typedPageNumbers = file.choices?.typedPageNumbers ?? {};
  const typedPages = Object.values(typedPageNumbers);
  const uncitedCount = countUncitedLines(summary);

  async function applyPageNumbers(pageNumbers: Record<number, number>): Promise<void> {
    const newFile = addChoices(file, { typedPageNumbers: pageNumbers });
    onChange({ file: newFile, summary: await summarizeTranscriptFile(data, newFile) });
  }

  if (uncitedCount === 0 && typedPages.length === 0) return null;
  return (
    <View style={styles.section}>
      {typedPages.length > 0 && (
        <Notice
          tone="success"
          message={t('fileImport.uncited.typed', {
            count: typedPages.length,
            pages: typedPages.join(', '),
          })}
        >
          <Button variant="plain" label={t('fileImport.uncited.clear')} onPress={onClear} />
        </Notice>
      )}
      {uncitedCount > 0 && (
        <Notice
          tone="warning"
          message={`${t('fileImport.status.uncited', { count: uncitedCount })}. ${t('fileImport.uncited.hint')}`}
        />
      )}
      {summary.uncitedStretches.slice(0, MAX_SHOWN_STRETCH_COUNT).map((stretch) => (
        <StretchForm
          key={stretch.id}
          stretch={stretch}
          onSubmit={(page) => applyPageNumbers({ ...typedPageNumbers, [stretch.id]: page })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: SPACING.lg },
  stretch: { gap: SPACING.sm },
  frame: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { fontFamily: FONTS.mono, fontSize: 13 },
}));
