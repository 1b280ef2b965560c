import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFontScale } from '@/components/ui/useFontScale';
import { compareLinePositions, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { formatErratum } from '@/features/testimony/errata';
import { splitIntoParagraphs, type Quotation } from '@/features/testimony/quotations';

// `Q.` and `A.` hang in the margin. A speaker's name is longer, and starts its paragraph.
const MAX_HANGING_MARK_LENGTH = 2;
// These three are in ems.
const MARK_WIDTH = 1.5;
const LINE_HEIGHT = 1.32;
const PARAGRAPH_SPACING = 0.4;

interface QuotationTextProps {
  quotation: Quotation;
  fontSize: number;
  /** The words outside this range are gray. */
  focusRange?: LineRange;
  /** Sets answers in semibold, for reading aloud or from a distance. */
  emphasizesAnswers?: boolean;
}

/** Returns a function that gives the length of a paragraph's text on the lines that pass `isBefore`. */
function createOffsetFinder(
  quotation: Quotation,
  isBefore: (line: LinePosition) => boolean,
): (paragraphIndex: number) => number {
  const contentLines = quotation.contentLines.filter(isBefore);
  const paragraphs = splitIntoParagraphs({ ...quotation, contentLines });
  return (paragraphIndex) => paragraphs[paragraphIndex]?.text.length ?? 0;
}

/** Testimony as running text, with a paragraph for each turn, its legend and its errata. */
export function QuotationText(props: QuotationTextProps): ReactNode {
  const { quotation, fontSize, focusRange = quotation.range, emphasizesAnswers } = props;
  const markWidth = fontSize * MARK_WIDTH * useFontScale();
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
  const noteSize = Math.max(13, Math.round(fontSize * 0.7));
  const noteStyle = { fontSize: noteSize, lineHeight: Math.round(noteSize * LINE_HEIGHT) };
  const getStartOffset = createOffsetFinder(
    quotation,
    (line) => compareLinePositions(line, focusRange.start) < 0,
  );
  const getEndOffset = createOffsetFinder(
    quotation,
    (line) => compareLinePositions(line, focusRange.end) <= 0,
  );

  return (
    <View style={{ gap: fontSize * PARAGRAPH_SPACING }}>
      {quotation.legend && (
        <AppText isSemibold color="warning" style={noteStyle}>
          {quotation.legend.text}
        </AppText>
      )}
      {splitIntoParagraphs(quotation).map(({ mark, text }, index) => {
        const isHanging = mark.length <= MAX_HANGING_MARK_LENGTH;
        const [startOffset, endOffset] = [getStartOffset(index), getEndOffset(index)];
        const color = startOffset < endOffset ? 'text' : 'textSecondary';
        const isSemibold = emphasizesAnswers && isHanging && mark.startsWith('A');
        return (
          <View key={index} style={styles.paragraph}>
            <AppText isSemibold color={color} style={[textStyle, { width: markWidth }]}>
              {isHanging ? mark : ''}
            </AppText>
            <AppText color="textSecondary" isSemibold={isSemibold} style={[textStyle, styles.text]}>
              {!isHanging && `${mark} `}
              {text.slice(0, startOffset)}
              <AppText isSemibold={isSemibold} style={textStyle}>
                {text.slice(startOffset, endOffset)}
              </AppText>
              {text.slice(endOffset)}
            </AppText>
          </View>
        );
      })}
      {quotation.errata.map((erratum) => (
        <AppText key={erratum.id} color="warning" style={[noteStyle, { paddingLeft: markWidth }]}>
          {formatErratum(erratum)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraph: { flexDirection: 'row' }, text: { flex: 1 } });
