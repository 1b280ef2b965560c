import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '@/design/theme';

/** The root of every screen. It keeps its content clear of the system bars. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <SafeAreaView style={styles.screen}>{children}</SafeAreaView>;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
