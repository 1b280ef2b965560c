import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { FONTS, SPACING } from '@/design/tokens';
import type { ContextLine } from '@/features/search/loadHitContexts';

const LINE_HEIGHT = 23;
/** One bar for each line of the usual hit, so that the row keeps its height when the text comes. */
const PLACEHOLDER_WIDTHS = ['70%', '45%', '80%', '60%', '75%'] as const;

/** Splits a line into plain and matched parts, which alternate and begin with a plain one. */
function splitAtMatches({ text, matches }: ContextLine): string[] {
  const offsets = [0, ...matches.flatMap((match) => [match.startOffset, match.endOffset])];
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]));
}

function removeIndentation(parts: readonly string[]): string[] {
  return parts.map((part, index) =>
    (index === 0 ? part.trimStart() : part).replace(/\n\s+/g, '\n').replace(/[ \t]{3,}/g, '  '),
  );
}

interface ContextLinesProps {
  lines: readonly ContextLine[];
  /** Uses the proportional font, in which a line fits a phone. */
  isCompact: boolean;
}

export function ContextLines({ lines, isCompact }: ContextLinesProps): ReactNode {
  const styles = useStyles();
  return lines.map((line, lineIndex) => {
    const parts = removeIndentation(splitAtMatches(line));
    return (
      // An index as key lets a recycled row reuse its views.
      <View key={lineIndex} style={[styles.line, !isCompact && styles.regularLine]}>
        <AppText variant="caption" color="textSecondary" style={styles.lineNumber}>
          {String(line.line).padEnd(2, '\u00a0')}
        </AppText>
        <AppText
          color={line.isInHit ? 'text' : 'textSecondary'}
          style={[styles.text, !isCompact && styles.monospacedText]}
        >
          {parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} style={styles.match}>
                {part}
              </Text>
            ),
          )}
        </AppText>
      </View>
    );
  });
}

export function ContextPlaceholder(): ReactNode {
  const styles = useStyles();
  return PLACEHOLDER_WIDTHS.map((width) => <View key={width} style={[styles.bar, { width }]} />);
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', gap: SPACING.sm },
  regularLine: { gap: SPACING.lg },
  lineNumber: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: LINE_HEIGHT },
  text: { flex: 1, fontSize: 15, lineHeight: LINE_HEIGHT },
  monospacedText: { fontFamily: FONTS.mono, fontSize: 14 },
  match: { backgroundColor: colors.highlight },
  bar: {
    height: LINE_HEIGHT - 12,
    marginVertical: 6,
    borderRadius: 4,
    backgroundColor: colors.fill,
  },
}));
