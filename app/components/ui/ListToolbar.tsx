import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';

/** The toolbar above a list, for its filter or a bulk action. */
export function ListToolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createStyles(({ borders }) => ({
  toolbar: { ...borders.bottom, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
