import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { OVERLAY_SHADOW, TOUCH_TARGET } from '@/design/tokens';
import { t } from '@/i18n';
import { usePanels, useReaderStores, useViewport } from '@/screens/reader/stores/readerStores';
import { isLineInView } from '@/screens/reader/stores/viewportStore';

/** Returns to the spoken line, once the user has scrolled away from it. */
export function FollowButton(): ReactNode {
  const styles = useStyles();
  const { panels } = useReaderStores();
  const position = usePanels((state) => state.spokenLine);
  const isAway = useViewport((state) => position !== null && !isLineInView(state, position));
  if (!position || !isAway) return null;
  return (
    <View style={styles.pill}>
      <Button
        label={t('video.player.follow', { position: formatLinePosition(position) })}
        icon="videocam"
        variant="plain"
        onPress={() => panels.setState({ revealRequest: { position } })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    alignSelf: 'flex-end',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH_TARGET / 2 + 1,
    backgroundColor: colors.overlay,
    boxShadow: OVERLAY_SHADOW,
  },
}));
