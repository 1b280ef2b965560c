import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
import { RADIUS, ROW, SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isPending = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      feedback="fade"
      {...props}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isPending && <ActivityIndicator size="small" color={colors[foreground]} />}
      {icon && !isPending && <Icon name={icon} size={19} color={foreground} />}
      <AppText isSemibold color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...ROW,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
