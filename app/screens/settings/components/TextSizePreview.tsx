import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TestimonyExcerpt } from '@/components/testimony/TestimonyExcerpt';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { t } from '@/i18n';

/** Two lines of testimony in the font that the Reader uses at this width. */
export function TextSizePreview({ fontSize }: { fontSize: number }): ReactNode {
  const styles = useStyles();
  const lines = [
    { page: 1, line: 1, text: t('settings.reading.preview.question') },
    { page: 1, line: 2, text: t('settings.reading.preview.answer') },
  ];
  return (
    <View aria-hidden style={styles.preview}>
      <TestimonyExcerpt lines={lines} fontSize={fontSize} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
