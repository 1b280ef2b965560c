import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '@/design/theme';
import { FONTS, TOUCH_TARGET, TYPOGRAPHY } from '@/design/tokens';
import { MAX_FONT_SCALE } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame. TextField and SearchField add theirs. */
export function AppTextInput({ style, ...props }: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
