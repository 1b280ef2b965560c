import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { OVERLAY_SHADOW, TOUCH_TARGET } from '@/design/tokens';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { usePanels, useReaderStores, useViewport } from '@/screens/reader/stores/readerStores';
import { isLineInView } from '@/screens/reader/stores/viewportStore';

/** Returns to where reading stopped. It is hidden while it would cover the slider's label or moving text. */
export function ReturnButton(): ReactNode {
  const styles = useStyles();
  const { jumpBack, clearReturnPoint } = useReaderStores().viewport.getState();
  const returnPoint = useViewport((state) => state.returnPoint);
  const runJumpBack = useAction(jumpBack);
  const isMoving = usePanels(
    (state) => state.handsFreeMode === 'running' || state.previewPageIndex !== null,
  );
  if (!returnPoint || isMoving) return null;

  return (
    <View style={styles.pill}>
      <Button
        label={t('reader.position.return', { position: formatLinePosition(returnPoint.position) })}
        icon="arrow-undo"
        variant="plain"
        onPress={() => runJumpBack()}
        style={styles.button}
      />
      <IconButton
        icon="close"
        size={18}
        color="textSecondary"
        label={t('reader.position.stay')}
        onPress={clearReturnPoint}
      />
    </View>
  );
}

/** Returns to the spoken line, once the user has scrolled away from it. */
export function FollowButton(): ReactNode {
  const styles = useStyles();
  const { panels } = useReaderStores();
  const position = usePanels((state) => state.spokenLine);
  const isOutOfView = useViewport((state) => position !== null && !isLineInView(state, position));
  if (!position || !isOutOfView) return null;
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
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH_TARGET / 2 + 1,
    backgroundColor: colors.overlay,
    boxShadow: OVERLAY_SHADOW,
  },
  button: { paddingRight: 0 },
}));
