import { FlashList } from '@shopify/flash-list';
import { sum } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { useIsCompactHeight } from '@/components/ui/useTextSizeClass';
import type { Worksheet, WorksheetCell } from '@/data/core/report';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { formatCell } from '@/features/reports/reportDocument';
import { WideContent } from './PreviewLayout';

const CHARACTER_WIDTH = 6;
const COLLAPSED_LINE_COUNT = 3;
// Laying out all of a very long cell only to show its first lines would slow scrolling.
const MAX_COLLAPSED_LENGTH = 500;

interface WorksheetCellsProps {
  cells: readonly WorksheetCell[];
  columnWidths: readonly number[];
  isHeader?: boolean;
  isExpanded?: boolean;
}

function WorksheetCells({
  cells,
  columnWidths,
  isHeader,
  isExpanded,
}: WorksheetCellsProps): ReactNode {
  const styles = useStyles();
  return cells.map(formatCell).map((text, columnIndex) => (
    <View key={columnIndex} style={[styles.cell, { width: columnWidths[columnIndex] }]}>
      <AppText
        variant="caption"
        isSemibold={isHeader}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {isExpanded ? text : text.slice(0, MAX_COLLAPSED_LENGTH)}
      </AppText>
    </View>
  ));
}

/** A row shows the first lines of its cells until it is tapped. */
function WorksheetTable({ worksheet }: { worksheet: Worksheet }): ReactNode {
  const styles = useStyles();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const fontScale = useFontScale();
  const isCompactHeight = useIsCompactHeight();
  const columnWidths = worksheet.columns.map(
    ({ width }) => width * CHARACTER_WIDTH * fontScale + 2 * SPACING.sm,
  );
  const headings = (
    <>
      {worksheet.titleRows.length > 0 && (
        <AppText variant="secondary" isSemibold style={styles.titles}>
          {worksheet.titleRows.join('\n')}
        </AppText>
      )}
      <View style={[styles.row, styles.headerRow]}>
        <WorksheetCells
          cells={worksheet.columns.map(({ header }) => header)}
          columnWidths={columnWidths}
          isHeader
        />
      </View>
    </>
  );

  return (
    <WideContent width={sum(columnWidths)}>
      {!isCompactHeight && headings}
      <FlashList
        data={worksheet.rows}
        extraData={expandedIndex}
        ListHeaderComponent={isCompactHeight ? headings : null}
        renderItem={({ item: cells, index }) => {
          const isExpanded = index === expandedIndex;
          return (
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
              style={[styles.row, styles.bodyRow]}
            >
              <WorksheetCells cells={cells} columnWidths={columnWidths} isExpanded={isExpanded} />
            </Touchable>
          );
        }}
      />
    </WideContent>
  );
}

export function WorkbookPreview({ worksheets }: { worksheets: readonly Worksheet[] }): ReactNode {
  const styles = useStyles();
  const [worksheetIndex, setWorksheetIndex] = useState(0);
  const worksheet = worksheets[worksheetIndex];
  return (
    <>
      {worksheets.length > 1 && (
        <ScrollView horizontal style={styles.tabBar} contentContainerStyle={styles.tabs}>
          {worksheets.map(({ name }, index) => (
            <Chip
              key={index}
              role="radio"
              label={name}
              isChecked={index === worksheetIndex}
              onPress={() => setWorksheetIndex(index)}
            />
          ))}
        </ScrollView>
      )}
      {worksheet && <WorksheetTable key={worksheetIndex} worksheet={worksheet} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabBar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  titles: { padding: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  bodyRow: { minHeight: TOUCH_TARGET },
  headerRow: { backgroundColor: colors.surface },
  cell: { padding: SPACING.sm, borderRightWidth: 1, borderRightColor: colors.border },
}));
