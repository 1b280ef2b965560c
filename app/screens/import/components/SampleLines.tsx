import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TestimonyExcerpt, type ExcerptLine } from '@/components/testimony/TestimonyExcerpt';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';

/** A few parsed lines with their citations, in a frame. */
export function SampleLines({ lines }: { lines: readonly ExcerptLine[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.frame}>
      <TestimonyExcerpt lines={lines} showsPages />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
