import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { collapseWhitespace } from '@/data/core/names';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { ReaderRow } from '@/features/reader/readerRows';
import { t } from '@/i18n';
import { useRowEnvironment } from './rowContext';
import { TranscriptLineRow } from './TranscriptLineRow';

export function TranscriptRow({ row }: { row: ReaderRow }): ReactNode {
  switch (row.kind) {
    case 'line':
      return <TranscriptLineRow row={row} />;
    case 'pageHeader':
      return (
        <HeaderRow
          title={t('reader.page', { page: row.position.page })}
          detail={row.examiner && t('reader.examination', { examiner: row.examiner })}
        />
      );
    case 'unnumberedHeader':
      return (
        <HeaderRow title={t('reader.unnumbered.title')} detail={t('reader.unnumbered.detail')} />
      );
    case 'unnumberedText':
      return <UnnumberedTextRow text={row.text} />;
  }
}

function HeaderRow({ title, detail }: { title: string; detail: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="caption" isSemibold>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.detail}>
        {detail}
      </AppText>
    </View>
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
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  detail: { flex: 1, textAlign: 'right' },
  unnumberedText: { color: colors.textSecondary },
}));
