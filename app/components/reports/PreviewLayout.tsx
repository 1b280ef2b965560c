import type { ReactNode } from 'react';
import { View } from 'react-native';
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

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  onlyColumn: { flex: 1 },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  pane: { flex: 1, backgroundColor: colors.surface },
}));
