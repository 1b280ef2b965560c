import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { LinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import { useExcerptMetrics } from './lineMetrics';
import { TestimonyLine, type LineSpan } from './TestimonyLine';

export interface ExcerptLine extends LinePosition {
  text: string;
  spans?: readonly LineSpan[];
  isContext?: boolean;
  /** The number of lines between the previous line of the excerpt and this one. */
  omittedLineCount?: number;
}

interface TestimonyExcerptProps {
  lines: readonly ExcerptLine[];
  /** Labels each line with its page and line. Otherwise lines of several pages get page headings. */
  showsPages?: boolean;
  fontSize?: number;
}

/** A few lines that cannot be selected, with every page break and gap marked. */
export function TestimonyExcerpt({
  lines,
  showsPages,
  fontSize,
}: TestimonyExcerptProps): ReactNode {
  const styles = useStyles();
  const lastPage = lines.at(-1)?.page;
  const metrics = useExcerptMetrics({ lastPage: showsPages ? lastPage : undefined, fontSize });
  const hasPageBreak = lines[0]?.page !== lastPage;
  return lines.map((line, index) => {
    const startsPage = hasPageBreak && lines[index - 1]?.page !== line.page;
    const { omittedLineCount = 0 } = line;
    return (
      // An index as key lets a recycled row reuse its views.
      <Fragment key={index}>
        {omittedLineCount > 0 && (
          <View style={styles.separator}>
            <AppText variant="caption" color="textSecondary">
              ••• {t('search.omittedLines', { count: omittedLineCount })}
            </AppText>
            <View style={styles.rule} />
          </View>
        )}
        {startsPage && !(showsPages && index === 0) && (
          <View style={styles.separator}>
            {!showsPages && (
              <AppText variant="caption" isSemibold color="textSecondary">
                {t('reader.page', { page: line.page })}
              </AppText>
            )}
            <View style={styles.rule} />
          </View>
        )}
        <TestimonyLine
          line={line}
          metrics={metrics}
          spans={line.spans}
          isContext={line.isContext}
        />
      </Fragment>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: 3 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
