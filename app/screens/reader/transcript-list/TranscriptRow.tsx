import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { collapseWhitespace } from '@/data/core/names';
import { compareLinePositions, containsPosition, type LinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import type { LineRow, ReaderRow } from '@/features/reader/readerRows';
import { useSelection } from '@/screens/reader/stores/readerStores';
import { MarginCard } from './MarginCard';
import { PageBand } from './PageBand';
import { useRowEnvironment } from './rowContext';
import { TranscriptLineRow } from './TranscriptLineRow';

export function TranscriptRow({ row }: { row: ReaderRow }): ReactNode {
  switch (row.kind) {
    case 'line':
      return <NumberedRow row={row} />;
    case 'band':
      return <PageBand heading={row.heading} position={row.position} />;
    case 'unnumberedText':
      return <UnnumberedTextRow text={row.text} />;
  }
}

/** The line's siblings subscribe separately, so that their changes do not render its text again. */
function NumberedRow({ row }: { row: LineRow }): ReactNode {
  const { metrics } = useRowEnvironment();
  return (
    <View>
      <TranscriptLineRow row={row} />
      <SelectionFrame position={row.position} />
      {metrics.marginWidth > 0 && <MarginCard position={row.position} />}
    </View>
  );
}

/** A line's part of the frame around the selection, which no issue code has. */
function SelectionFrame({ position }: { position: LinePosition }): ReactNode {
  const styles = useStyles();
  const isSelected = useSelection(({ range }) => !!range && containsPosition(range, position));
  const isFirst = useSelection(
    ({ range }) => !!range && compareLinePositions(range.start, position) === 0,
  );
  const isLast = useSelection(
    ({ range }) => !!range && compareLinePositions(range.end, position) === 0,
  );
  return (
    isSelected && (
      <View style={[styles.frame, isFirst && styles.frameTop, isLast && styles.frameBottom]} />
    )
  );
}

function UnnumberedTextRow({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { metrics } = useRowEnvironment();
  const layoutStyle = {
    minHeight: metrics.rowHeight,
    paddingVertical: metrics.rowPadding,
    paddingLeft: metrics.numberWidth + metrics.barsWidth + metrics.textInset,
    paddingRight: metrics.textInset,
  };
  return (
    <Text allowFontScaling={false} style={[metrics.textStyle, styles.unnumberedText, layoutStyle]}>
      {metrics.keepsLayout ? text : collapseWhitespace(text)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    borderRightWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  frameTop: { borderTopWidth: 2 },
  frameBottom: { borderBottomWidth: 2 },
  unnumberedText: { color: colors.textSecondary },
}));
