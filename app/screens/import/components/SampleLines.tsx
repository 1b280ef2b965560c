import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles } from '@/design/theme';
import { FONTS, RADIUS, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';

const NO_BREAK_SPACE = '\u00A0';

/** A few parsed lines with their citations, and a rule at the page break. */
export function SampleLines({ lines }: { lines: readonly PositionedLine[] }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const positionLength = Math.max(...lines.map((line) => formatLinePosition(line).length));
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => {
        const position = formatLinePosition(line);
        const startsPage = index > 0 && lines[index - 1]?.page !== line.page;
        return (
          <View key={position} accessible style={[styles.line, startsPage && styles.firstLine]}>
            <AppText variant="secondary" color="textSecondary" style={styles.mono}>
              {position.padEnd(positionLength, NO_BREAK_SPACE)}
            </AppText>
            <AppText variant="secondary" style={[styles.text, !isCompact && styles.mono]}>
              {collapseWhitespace(line.text)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  lines: {
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  line: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  firstLine: {
    marginTop: 6,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  mono: { fontFamily: FONTS.mono, fontSize: 13 },
  text: { flex: 1 },
}));
