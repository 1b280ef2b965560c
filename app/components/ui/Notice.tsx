import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/design/theme';
import { getTint, RADIUS, ROW, SPACING, type ColorName } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'primary' },
  success: { icon: 'checkmark-circle-outline', color: 'success' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  message: string;
  style?: StyleProp<ViewStyle>;
  /** A button for the next step. */
  children?: ReactNode;
}

/** A tinted box with a message that stays on screen. */
export function Notice({ tone = 'info', icon, message, style, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  const isError = tone === 'error';
  // A tint of the light theme's warning color is pink, and would look like an error.
  const backgroundColor = tone === 'warning' ? colors.warningTint : getTint(colors[color], 0.1);
  useAnnouncement(isError ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <AppText
        variant="secondary"
        role={isError ? 'alert' : undefined}
        aria-live={isError ? undefined : 'polite'}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...ROW, gap: 10, padding: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1 },
});
