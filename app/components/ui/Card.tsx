import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { RADIUS } from '@/design/tokens';

/** A rounded frame around rows. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createStyles(({ borders }) => ({
  card: { ...borders.all, overflow: 'hidden', borderRadius: RADIUS.control },
}));
