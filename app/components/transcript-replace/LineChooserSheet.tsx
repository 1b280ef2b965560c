import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  containsPosition,
  createLineRange,
  formatCitation,
  formatLinePosition,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { getAnnotationName } from '@/features/annotations/annotationLabels';
import { parseLineReference } from '@/features/citations/parseLineReference';
import type { Alignment } from '@/features/transcript-replace/Alignment';
import { compareExcerpts, getRangeText } from '@/features/transcript-replace/compareExcerpts';
import type { AnnotationMatch } from '@/features/transcript-replace/planReplacement';
import { t } from '@/i18n';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { SearchField } from '@/components/ui/SearchField';
import { FieldError } from '@/components/ui/TextField';
import { useIsCompactHeight } from '@/components/ui/useIsCompactHeight';
import { Excerpt } from './Excerpt';
import { LineRow } from './LineRow';

interface LineChooserSheetProps {
  item: AnnotationMatch;
  alignment: Alignment;
  onClose: (range?: LineRange) => void;
}

interface Selection {
  range: LineRange;
  /** The next tap sets the other end. Otherwise it starts a new selection. */
  isOpen: boolean;
}

const LEADING_LINE_COUNT = 2;

/** The new version's lines, opened where the annotation is likely to belong. */
export function LineChooserSheet({
  item: { annotation, match },
  alignment,
  onClose,
}: LineChooserSheetProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useSizeClass();
  const excerptLineCount = useIsCompactHeight() ? 2 : 4;
  const { oldWords, newWords } = alignment;
  const listRef = useRef<FlashListRef<PositionedLine>>(null);
  const likelyPosition = match.range?.start ?? alignment.mapPosition(annotation.range.start);
  const lastMatchIndexRef = useRef(newWords.getWordSpan(createLineRange(likelyPosition)).start - 1);
  const [selection, setSelection] = useState<Selection | null>(
    match.range && { range: match.range, isOpen: false },
  );
  const [query, setQuery] = useState('');
  const [isNotFound, setIsNotFound] = useState(false);
  const { oldParts } = useMemo(
    () => compareExcerpts(getRangeText(oldWords, annotation.range), null),
    [oldWords, annotation],
  );

  const getScrollIndex = (position: LinePosition): number =>
    Math.max(0, newWords.findLineIndex(position) - LEADING_LINE_COUNT);

  function selectLine(line: LinePosition): void {
    setSelection((current) =>
      current?.isOpen
        ? { range: createLineRange(current.range.start, line), isOpen: false }
        : { range: createLineRange(line), isOpen: true },
    );
  }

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
    setSelection({ range: createLineRange(position), isOpen: true });
    void listRef.current?.scrollToIndex({ index: getScrollIndex(position), animated: false });
  }

  const hint = !selection ? 'tapFirst' : selection.isOpen ? 'tapLast' : 'tapAgain';
  return (
    <Sheet
      title={t('replace.chooser.title')}
      subtitle={isShort ? undefined : getAnnotationName(annotation)}
      size="full"
      width={680}
      onDismiss={() => onClose()}
      footer={
        <FooterBar status={t(`replace.chooser.${hint}`)}>
          <FooterButton
            label={
              selection
                ? t('replace.item.use', { citation: formatCitation(selection.range) })
                : t('replace.chooser.use')
            }
            disabled={!selection}
            onPress={() => onClose(selection?.range)}
          />
        </FooterBar>
      }
    >
      <View style={[styles.tools, isShort && styles.shortTools]}>
        <Excerpt
          label={t('replace.item.labeledCitation', {
            label: t('replace.currentVersion'),
            citation: formatCitation(annotation.range),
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
          <LineRow
            line={line}
            isSelected={selection !== null && containsPosition(selection.range, line)}
            onPress={() => selectLine(line)}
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
