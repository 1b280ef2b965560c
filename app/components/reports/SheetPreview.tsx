import { FlashList } from '@shopify/flash-list';
import { sum } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Sheet, SheetCell } from '../../data/core/report';
import { createStyles } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { formatCell } from '../../features/reports/workbook/formatCell';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { Chip } from '../Chip';
import { WideContent } from './WideContent';

const CHARACTER_WIDTH = 6;
// The preview shows how a long cell begins. The file has all of it.
const MAX_CELL_LINE_COUNT = 12;
const MAX_CELL_LENGTH = 2000;

interface SheetRowProps {
  cells: readonly SheetCell[];
  columnWidths: readonly number[];
  isHeader?: boolean;
}

function SheetRow({ cells, columnWidths, isHeader = false }: SheetRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isHeader && styles.headerRow]}>
      {cells.map((cell, columnIndex) => (
        <View key={columnIndex} style={[styles.cell, { width: columnWidths[columnIndex] }]}>
          <AppText variant="caption" isSemibold={isHeader} numberOfLines={MAX_CELL_LINE_COUNT}>
            {formatCell(cell).slice(0, MAX_CELL_LENGTH)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function SheetTable({ sheet }: { sheet: Sheet }): ReactNode {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const columnWidths = sheet.columns.map(
    ({ width }) => width * CHARACTER_WIDTH * fontScale + 2 * SPACING.sm,
  );
  return (
    <WideContent width={sum(columnWidths)}>
      {sheet.titleRows.length > 0 && (
        <AppText variant="secondary" isSemibold style={styles.titles}>
          {sheet.titleRows.join('\n')}
        </AppText>
      )}
      <SheetRow
        cells={sheet.columns.map(({ header }) => header)}
        columnWidths={columnWidths}
        isHeader
      />
      <FlashList
        data={sheet.rows}
        renderItem={({ item }) => <SheetRow cells={item} columnWidths={columnWidths} />}
      />
    </WideContent>
  );
}

export function SheetPreview({ sheets }: { sheets: readonly Sheet[] }): ReactNode {
  const styles = useStyles();
  const [sheetIndex, setSheetIndex] = useState(0);
  const sheet = sheets[sheetIndex];
  return (
    <>
      {sheets.length > 1 && (
        <ScrollView horizontal style={styles.tabBar} contentContainerStyle={styles.tabs}>
          {sheets.map(({ name }, index) => (
            <Chip
              key={index}
              role="radio"
              label={name}
              isChecked={index === sheetIndex}
              onPress={() => setSheetIndex(index)}
            />
          ))}
        </ScrollView>
      )}
      {sheet && <SheetTable key={sheetIndex} sheet={sheet} />}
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
  headerRow: { backgroundColor: colors.surface },
  cell: { padding: SPACING.sm, borderRightWidth: 1, borderRightColor: colors.border },
}));
