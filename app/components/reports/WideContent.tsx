import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '@/design/theme';

/** Holds a vertical list whose columns must stay aligned, and scrolls sideways if it has to. */
export function WideContent({
  width,
  children,
}: {
  width: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.content}>
      <View style={[styles.content, { width }]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
