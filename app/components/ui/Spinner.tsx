import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';

interface SpinnerProps {
  /** Read by screen readers. */
  label: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

/** A labeled activity indicator. The native one ignores aria-label. */
export function Spinner({ label, size = 'large', color = 'primary' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessible accessibilityLabel={label} size={size} color={colors[color]} />
  );
}
