import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { FONTS, RADIUS, SPACING } from '@/design/tokens';

/** Rows of a file that have no citation yet, in a frame. */
export function RawLines({ rows }: { rows: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.frame}>
      {rows.map((row, index) => (
        <AppText key={index} variant="secondary" style={styles.row}>
          {row}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { fontFamily: FONTS.mono, fontSize: 13 },
}));
