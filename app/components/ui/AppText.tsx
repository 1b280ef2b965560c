import { Children, type ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { useTheme } from '@/design/theme';
import { FONTS, TYPOGRAPHY, type ColorName } from '@/design/tokens';
import { useChangeAnnouncement } from './useAnnouncement';

/** Interface text follows the system text size up to this factor, the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;
/** A header does not scroll away, so its text grows less. */
export const HEADER_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isSemibold?: boolean;
}

function ChangeAnnouncer({ children }: { children: ReactNode }): null {
  useChangeAnnouncement(Children.toArray(children).join(''));
  return null;
}

/** With `aria-live`, the children must be strings or numbers. */
export function AppText({
  variant = 'body',
  color = 'text',
  isSemibold = false,
  'aria-live': ariaLive,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const text = (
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
  if (Platform.OS !== 'ios' || !ariaLive || ariaLive === 'off') return text;
  // iOS has no live regions.
  return (
    <>
      {text}
      <ChangeAnnouncer>{textProps.children}</ChangeAnnouncer>
    </>
  );
}

/** Keeps a short value, such as "40 pages", on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
