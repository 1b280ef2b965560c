import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '@/design/theme';
import { FONTS, TYPOGRAPHY, type ColorName } from '@/design/tokens';

/** Interface text follows the system text size up to this factor, the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;
/** A header does not scroll away, so its text grows less. */
export const HEADER_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isSemibold?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isSemibold = false,
  'aria-live': ariaLive,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isSemibold && { fontFamily: FONTS.semibold },
        style,
      ]}
    />
  );
}
