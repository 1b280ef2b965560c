import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useExcerptMetrics } from '@/components/testimony/lineMetrics';
import { TestimonyLine } from '@/components/testimony/TestimonyLine';
import { getErratumLineSpans, useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { containsPosition, createLineRange, type LineRange } from '@/data/ranges/lineRange';
import { getLinesOfRanges, type TaggedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles, useTheme } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { TestimonySource } from '@/features/outlines/loadOutline';
import { useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';

/** The list opens with this many lines above the citation. */
const LEADING_LINE_COUNT = 3;

/** Loads the pages of `range`, and one page before and after them. */
async function loadContextLines(
  sql: SqlReader,
  transcriptId: string,
  { start, end }: LineRange,
): Promise<TaggedLine[]> {
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [
    {
      start: { page: Math.max(0, start.page - 1), line: 1 },
      end: { page: end.page + 1, line: MAX_LINE_NUMBER },
    },
  ]);
  return lines;
}

/** The cited lines, marked among the lines around them. */
export function TestimonyContext({ transcript, range }: TestimonySource): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const metrics = { ...useExcerptMetrics({ isSelectable: true }), rowPadding: 4 };
  const linesQuery = useTextQuery(loadContextLines, transcript.id, range);
  const status = useTestimonyStatus(transcript.id);
  return (
    <QueryView query={linesQuery}>
      {(lines) => (
        <FlashList
          data={lines}
          extraData={status}
          initialScrollIndex={Math.max(
            0,
            lines.findIndex((line) => containsPosition(range, line)) - LEADING_LINE_COUNT,
          )}
          renderItem={({ item: line, index }) => {
            const isCited = containsPosition(range, line);
            const errata = status?.findErrata(createLineRange(line)) ?? [];
            return (
              <>
                {lines[index - 1]?.page !== line.page && (
                  <View style={styles.pageBand}>
                    <AppText variant="caption" isSemibold role="heading">
                      {t('reader.page', { page: line.page })}
                    </AppText>
                  </View>
                )}
                <TestimonyLine
                  line={line}
                  metrics={metrics}
                  spans={getErratumLineSpans(errata, lines, line)}
                  isContext={!isCited}
                  tintColor={isCited ? colors.primary : null}
                  bars={isCited ? [{ color: colors.primary, lane: 0 }] : []}
                />
              </>
            );
          }}
        />
      )}
    </QueryView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pageBand: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
