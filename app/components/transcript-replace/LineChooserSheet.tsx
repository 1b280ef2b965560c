import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useExcerptMetrics } from '@/components/testimony/lineMetrics';
import { SelectableLine } from '@/components/testimony/TestimonyLine';
import { useIsCompactHeight } from '@/components/ui/useTextSizeClass';
import {
  containsPosition,
  createLineRange,
  formatCitation,
  formatLinePosition,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { parseLineReference } from '@/features/citations/findRanges';
import { extendSelection } from '@/features/reader/pageNavigation';
import type { Alignment } from '@/features/transcript-replace/Alignment';
import { createExcerpt } from '@/features/transcript-replace/compareExcerpts';
import type { RecordMatch } from '@/features/transcript-replace/planReplacement';
import { t } from '@/i18n';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { SearchField } from '@/components/ui/SearchField';
import { FieldError } from '@/components/ui/TextField';
import { Excerpt } from './Excerpt';

interface LineChooserSheetProps {
  item: RecordMatch;
  alignment: Alignment;
  onClose: (range?: LineRange) => void;
}

/** The lines shown above the target of a scroll, as context. */
const LEADING_LINE_COUNT = 2;

/** The new version's lines, opened where the range is likely to belong. */
export function LineChooserSheet({
  item: { record, match },
  alignment,
  onClose,
}: LineChooserSheetProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useSizeClass();
  const excerptLineCount = useIsCompactHeight() ? 2 : 4;
  const { oldWords, newWords } = alignment;
  const listRef = useRef<FlashListRef<PositionedLine>>(null);
  const likelyPosition = match.range?.start ?? alignment.mapPosition(record.range.start);
  const lastMatchIndexRef = useRef(newWords.getWordSpan(createLineRange(likelyPosition)).start - 1);
  const [selection, setSelection] = useState(match.range);
  const numbering = useMemo(
    () =>
      Object.entries(groupBy(newWords.lines, ({ page }) => page)).map(([page, lines]) =>
        createPageNumbering({ page: Number(page), lines }),
      ),
    [newWords],
  );
  const metrics = useExcerptMetrics({ lastPage: numbering.at(-1)?.page, isSelectable: true });
  const [query, setQuery] = useState('');
  const [isNotFound, setIsNotFound] = useState(false);
  const oldParts = useMemo(() => createExcerpt(oldWords, record.range), [oldWords, record]);

  const getScrollIndex = (position: LinePosition): number =>
    Math.max(0, newWords.findLineIndex(position) - LEADING_LINE_COUNT);

  function findPosition(): LinePosition | null {
    const reference = parseLineReference(query);
    if (reference) {
      const { page, line } = reference;
      const pageLine = newWords.lines[newWords.findLineIndex({ page, line: line ?? 1 })];
      if (pageLine?.page === page) return pageLine;
    }
    const span = newWords.findPhrase(query, lastMatchIndexRef.current);
    if (!span) return null;
    lastMatchIndexRef.current = span.start;
    return newWords.getLineRange(span).start;
  }

  function findNext(): void {
    const position = findPosition();
    setIsNotFound(position === null);
    if (!position) return;
    Keyboard.dismiss();
    setSelection(createLineRange(position));
    void listRef.current?.scrollToIndex({ index: getScrollIndex(position), animated: false });
  }

  return (
    <Sheet
      title={t('replace.chooser.title')}
      subtitle={isShort ? undefined : record.name}
      size="full"
      width={680}
      onDismiss={() => onClose()}
      footer={
        <FooterBar
          status={t(selection ? 'replace.chooser.tapToMoveEnd' : 'replace.chooser.tapFirst')}
        >
          <FooterButton
            label={t('replace.chooser.clear')}
            variant="secondary"
            disabled={!selection}
            onPress={() => setSelection(null)}
          />
          <FooterButton
            label={
              selection
                ? t('replace.item.use', { citation: formatCitation(selection) })
                : t('replace.chooser.use')
            }
            disabled={!selection}
            onPress={() => onClose(selection ?? undefined)}
          />
        </FooterBar>
      }
    >
      <View style={[styles.tools, isShort && styles.shortTools]}>
        <Excerpt
          label={t('replace.item.labeledCitation', {
            label: t('replace.currentVersion'),
            citation: formatCitation(record.range),
          })}
          parts={oldParts}
          change="removed"
          numberOfLines={isShort ? 1 : excerptLineCount}
          style={isShort && styles.fill}
        />
        <View style={isShort && styles.fill}>
          <View style={styles.search}>
            <SearchField
              label={t('replace.chooser.find')}
              value={query}
              onChangeText={(text) => {
                setQuery(text);
                setIsNotFound(false);
              }}
              onSubmitEditing={findNext}
              containerStyle={styles.fill}
            />
            <IconButton
              icon="chevron-down"
              label={t('replace.chooser.findNext')}
              disabled={query.trim() === ''}
              onPress={findNext}
            />
          </View>
          <FieldError message={isNotFound ? t('replace.chooser.noMatch') : null} />
        </View>
      </View>
      <FlashList
        ref={listRef}
        data={newWords.lines}
        extraData={selection}
        keyExtractor={formatLinePosition}
        keyboardShouldPersistTaps="handled"
        initialScrollIndex={getScrollIndex(likelyPosition)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: line }) => (
          <SelectableLine
            line={line}
            metrics={metrics}
            isSelected={selection !== null && containsPosition(selection, line)}
            onPress={() => setSelection(extendSelection(numbering, selection, line))}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  tools: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  shortTools: { flexDirection: 'row', alignItems: 'center' },
  search: { flexDirection: 'row', gap: SPACING.xs },
}));
