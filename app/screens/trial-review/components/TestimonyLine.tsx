import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import { findSpeakerMark } from '@/data/core/speakers';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles } from '@/design/theme';
import { FONTS, getTint, SPACING } from '@/design/tokens';
import type { LinkedDesignation } from '@/features/trial-designations/loadTrialSet';

const LINE_HEIGHT = 32;
const MAX_BAR_COUNT = 2;
const CITATION_FONT_SCALE = 1.4;

interface TestimonyLineProps {
  line: PositionedLine;
  /** The length of the longest page:line in the list, which sets the width of the gutter. */
  citationLength: number;
  /** The designations that cover the line. The first gives the tint. */
  marks: readonly LinkedDesignation[];
  isSelected: boolean;
  onPress: () => void;
}

export function TestimonyLine({
  line,
  citationLength,
  marks,
  isSelected,
  onPress,
}: TestimonyLineProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useTextSizeClass();
  const plainText = collapseWhitespace(line.text);
  const text = isWide ? line.text : plainText;
  const markEndOffset = findSpeakerMark(text)?.endOffset ?? 0;
  const [firstMark] = marks;
  return (
    <Touchable
      testID="transcript-line"
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[formatLinePosition(line), plainText, ...marks.map(({ set }) => set.name)].join(
        ', ',
      )}
      onPress={onPress}
      style={styles.line}
    >
      <View style={[styles.gutter, isSelected && styles.selectedGutter]}>
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={CITATION_FONT_SCALE}
          style={styles.citation}
        >
          {formatLinePosition(line).padEnd(citationLength, '\u00a0')}
        </AppText>
      </View>
      <View style={styles.bars}>
        {marks.slice(0, MAX_BAR_COUNT).map(({ id, set }) => (
          <View key={id} style={[styles.bar, { backgroundColor: set.color }]} />
        ))}
      </View>
      <View
        style={[
          styles.content,
          firstMark && { backgroundColor: getTint(firstMark.set.color) },
          isSelected && styles.selectedContent,
        ]}
      >
        <AppText
          color={firstMark || isSelected ? 'text' : 'textSecondary'}
          style={isWide && styles.mono}
        >
          <AppText
            isSemibold
            color={firstMark || isSelected ? 'text' : 'textSecondary'}
            style={isWide && styles.monoSemibold}
          >
            {text.slice(0, markEndOffset)}
          </AppText>
          {text.slice(markEndOffset)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', minHeight: LINE_HEIGHT },
  gutter: { paddingTop: 7, paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  selectedGutter: { backgroundColor: colors.primary },
  citation: { fontFamily: FONTS.mono },
  bars: { width: 12, flexDirection: 'row', gap: 1, paddingLeft: 2 },
  bar: { width: 4 },
  content: { flex: 1, paddingVertical: 5, paddingHorizontal: SPACING.sm },
  selectedContent: { backgroundColor: getTint(colors.primary, 0.18) },
  mono: { fontFamily: FONTS.mono },
  monoSemibold: { fontFamily: FONTS.monoSemibold },
}));
