import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { QueryView } from '../../../components/QueryView';
import {
  compareLinePositions,
  containsPosition,
  formatLinePosition,
  type LinePosition,
  type LineRange,
} from '../../../data/core/lineRange';
import type { SqlReader } from '../../../data/database/Database';
import { getPages, type PositionedLine } from '../../../data/repositories/transcriptTextRepository';
import { createStyles } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import type { LinkedDesignation } from '../../../features/trial-designations/loadTrialSet';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { LINE_HEIGHT, TestimonyLine } from './TestimonyLine';

const CONTEXT_PAGE_COUNT = 3;
// The sticky page header covers the first of these.
const LEADING_ROW_COUNT = 3;
const LARGE_FONT_SCALE = 1.3;

type Row = PositionedLine | { page: number };

async function loadRows(
  sql: SqlReader,
  transcriptId: string,
  { start, end }: LineRange,
): Promise<Row[]> {
  const pages = await getPages(
    sql,
    transcriptId,
    start.page - CONTEXT_PAGE_COUNT,
    end.page + CONTEXT_PAGE_COUNT,
  );
  return pages.flatMap(({ page, lines }) => [
    { page },
    ...lines.map((line) => ({ page, ...line })),
  ]);
}

interface TestimonyPaneProps {
  transcriptId: string;
  range: LineRange;
  /** The designation under review, then those linked to it. */
  marks: readonly LinkedDesignation[];
  selectedRange: LineRange | null;
  onSelectLine: (position: LinePosition) => void;
}

/** A designation with the pages around it, where counter-designations usually lie. */
export function TestimonyPane({
  transcriptId,
  range,
  marks,
  selectedRange,
  onSelectLine,
}: TestimonyPaneProps): ReactNode {
  const styles = useStyles();
  // With large text, the leading rows alone could fill the pane.
  const leadingRowCount =
    useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 1 : LEADING_ROW_COUNT;
  // A fix changes the range by a few lines; reloading for it would lose the scroll position.
  const [initialRange] = useState(range);
  const rowsQuery = useQuery(loadRows, transcriptId, initialRange);
  const findStartIndex = (rows: readonly Row[]): number =>
    rows.findIndex((row) => 'line' in row && compareLinePositions(row, initialRange.start) >= 0);

  return (
    <QueryView query={rowsQuery}>
      {(rows) => (
        <FlashList
          data={rows}
          initialScrollIndex={Math.max(0, findStartIndex(rows) - leadingRowCount)}
          stickyHeaderIndices={rows.flatMap((row, index) => ('line' in row ? [] : index))}
          keyExtractor={(row) => ('line' in row ? formatLinePosition(row) : String(row.page))}
          getItemType={(row) => ('line' in row ? 'line' : 'page')}
          renderItem={({ item: row }) =>
            'line' in row ? (
              <TestimonyLine
                line={row}
                marks={marks.filter((mark) => containsPosition(mark.range, row))}
                isSelected={selectedRange !== null && containsPosition(selectedRange, row)}
                onPress={() => onSelectLine({ page: row.page, line: row.line })}
              />
            ) : (
              <View style={styles.pageHeader}>
                <AppText variant="secondary" isSemibold role="heading">
                  {t('trial.review.page', { page: row.page })}
                </AppText>
              </View>
            )
          }
        />
      )}
    </QueryView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pageHeader: {
    minHeight: LINE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
