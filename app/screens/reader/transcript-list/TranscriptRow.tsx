import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { collapseWhitespace } from '@/data/core/names';
import { createStyles } from '@/design/theme';
import type { ReaderRow } from '@/features/reader/readerRows';
import { PageBand } from './PageBand';
import { useRowEnvironment } from './rowContext';
import { TranscriptLineRow } from './TranscriptLineRow';

export function TranscriptRow({ row }: { row: ReaderRow }): ReactNode {
  switch (row.kind) {
    case 'line':
      return <TranscriptLineRow row={row} />;
    case 'band':
      return <PageBand heading={row.heading} position={row.position} />;
    case 'unnumberedText':
      return <UnnumberedTextRow text={row.text} />;
  }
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
