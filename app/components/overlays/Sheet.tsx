import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../design/tokens';
import { useSizeClass } from '../../design/useSizeClass';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { OverlayFrame } from './OverlayFrame';

/** A point in the window, beside which a sheet opens as a popover at regular width. */
export interface Anchor {
  x: number;
  y: number;
}

/** A press made by a screen reader or a keyboard has no coordinates. */
export function getAnchor(event: GestureResponderEvent | undefined): Anchor | undefined {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : undefined;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /**
   * `content` fits the children and scrolls them. `tall` and `full` have a fixed height for a list
   * that scrolls itself; `full` is also wide.
   */
  size?: 'content' | 'tall' | 'full';
  anchor?: Anchor;
  /** Card width in points at regular width. */
  width?: number;
  /** Set false while the sheet holds typed text, so that a stray tap loses nothing. */
  dismissesOnOutsideTap?: boolean;
  /** Stays in view below the children, usually a FooterBar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet at compact width; a centred card or a popover at regular width. */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  size = 'content',
  anchor,
  width = size === 'full' ? 760 : 480,
  dismissesOnOutsideTap = true,
  footer,
  children,
}: SheetProps): ReactNode {
  const { containerStyle, cardStyle } = useSheetLayout(width, anchor);
  return (
    <OverlayFrame
      label={title}
      onDismiss={onDismiss}
      dismissesOnOutsideTap={dismissesOnOutsideTap}
      containerStyle={containerStyle}
      cardStyle={[cardStyle, size !== 'content' && styles[size]]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => onDismiss()}
        />
      </View>
      {size === 'content' ? (
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer}
    </OverlayFrame>
  );
}

function useSheetLayout(
  width: number,
  anchor: Anchor | undefined,
): Record<'containerStyle' | 'cardStyle', ViewStyle> {
  const { isCompact, isShort } = useSizeClass();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + SPACING.md;
  if (isCompact) {
    return {
      containerStyle: { justifyContent: 'flex-end', paddingTop },
      cardStyle: {
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      },
    };
  }
  const margins = {
    paddingTop,
    paddingBottom: insets.bottom + SPACING.md,
    paddingHorizontal: SPACING.md,
  };
  const cardStyle = { width, maxWidth: '100%' } as const;
  if (!anchor || isShort) {
    return {
      containerStyle: { ...margins, alignItems: 'center', justifyContent: 'center' },
      cardStyle,
    };
  }
  const marginLeft = Math.max(
    0,
    Math.min(anchor.x - width / 2, windowWidth - width - 2 * SPACING.md),
  );
  const placement: ViewStyle =
    anchor.y < windowHeight / 2
      ? { paddingTop: anchor.y + SPACING.xl }
      : {
          paddingBottom: Math.max(windowHeight - anchor.y, 0) + SPACING.xl,
          justifyContent: 'flex-end',
        };
  return { containerStyle: { ...margins, ...placement }, cardStyle: { ...cardStyle, marginLeft } };
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  fill: { flex: 1 },
  tall: { height: 600 },
  full: { height: 900 },
});
