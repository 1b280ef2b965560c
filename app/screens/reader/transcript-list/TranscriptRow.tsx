import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { collapseWhitespace } from '@/data/core/names';
import { createStyles } from '@/design/theme';
import type { LineRow, ReaderRow } from '@/features/reader/readerRows';
import { MarginCard } from './MarginCard';
import { PageBand } from './PageBand';
import { useRowEnvironment } from './rowContext';
import { TranscriptLineRow } from './TranscriptLineRow';

export function TranscriptRow({ row }: { row: ReaderRow }): ReactNode {
  switch (row.kind) {
    case 'line':
      return <NumberedRow row={row} />;
    case 'band':
      return <PageBand row={row} />;
    case 'unnumberedText':
      return <UnnumberedTextRow text={row.text} />;
  }
}

/** The card subscribes separately, so that its changes do not render the line's text again. */
function NumberedRow({ row }: { row: LineRow }): ReactNode {
  const { metrics } = useRowEnvironment();
  return (
    <>
      <TranscriptLineRow row={row} />
      {metrics.marginWidth > 0 && <MarginCard position={row.position} />}
    </>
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
  unnumberedText: { color: colors.textSecondary },
}));
