import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '@/design/theme';
import { useSizeClass } from '@/design/useSizeClass';

export const SIDEBAR_WIDTH = 360;

/** False on a phone, in either orientation, where the preview is a screen of its own. */
export function useHasPreviewPane(): boolean {
  const { isCompact, isShort } = useSizeClass();
  return !isCompact && !isShort;
}

interface PreviewLayoutProps {
  preview: ReactNode;
  children: ReactNode;
}

/** Shows `children`, with `preview` beside them where there is room. */
export function PreviewLayout({ preview, children }: PreviewLayoutProps): ReactNode {
  const styles = useStyles();
  const hasPreviewPane = useHasPreviewPane();
  return (
    <View style={styles.layout}>
      <View style={hasPreviewPane ? styles.sidebar : styles.onlyColumn}>{children}</View>
      {hasPreviewPane && <View style={styles.pane}>{preview}</View>}
    </View>
  );
}

/** Gives a vertical list at least `width`, and scrolls horizontally if the view is narrower. */
export function WideContent({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.content}>
      <View style={[styles.content, { width }]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  onlyColumn: { flex: 1 },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  pane: { flex: 1, backgroundColor: colors.surface },
  scrollView: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
