import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { InSheetContext } from '@/components/ui/SectionHeader';
import { ROW, SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import { OverlayFrame } from './OverlayFrame';
import { useSheetLayout, type WindowArea } from './useSheetLayout';

/** Low enough that the testimony in `uncoveredArea` stays readable. */
const READABLE_SCRIM_OPACITY = 0.35;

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
  /** Only a `content` sheet becomes a popover: a list with a filter needs the full height above the keyboard. */
  anchor?: Anchor;
  /** An area that must stay visible. The sheet opens beside it or below it. */
  uncoveredArea?: WindowArea;
  /** Card width in points at regular width. */
  width?: number;
  /** Set false while the sheet holds typed text, so that a stray tap loses nothing. */
  dismissesOnOutsideTap?: boolean;
  /** Shown before the Close button. */
  headerButton?: ReactNode;
  /** Stays in view below the children, usually a FooterBar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet at compact width; a centered card or a popover at regular width. */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  size = 'content',
  anchor,
  uncoveredArea,
  width = size === 'full' ? 760 : 480,
  dismissesOnOutsideTap = true,
  headerButton,
  footer,
  children,
}: SheetProps): ReactNode {
  const { containerStyle, cardStyle, offset } = useSheetLayout(
    width,
    size === 'content' ? anchor : undefined,
    uncoveredArea,
  );
  return (
    <OverlayFrame
      label={title}
      onDismiss={onDismiss}
      dismissesOnOutsideTap={dismissesOnOutsideTap}
      containerStyle={containerStyle}
      offset={offset}
      scrimOpacity={uncoveredArea && READABLE_SCRIM_OPACITY}
      cardStyle={[cardStyle, size !== 'content' && styles[size]]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {headerButton}
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => onDismiss()}
        />
      </View>
      {size === 'content' ? (
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <InSheetContext value>{children}</InSheetContext>
        </ScrollView>
      ) : (
        <View style={styles.fill}>
          <InSheetContext value>{children}</InSheetContext>
        </View>
      )}
      {footer}
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...ROW,
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  fill: { flex: 1 },
  tall: { height: 600 },
  full: { height: 900 },
});
