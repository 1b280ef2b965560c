import type { ReactNode } from 'react';
import { createStyles } from '@/design/theme';
import { CENTERED, RADIUS, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 23,
  isActive,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      {...props}
      style={[styles.button, isActive && styles.active, style]}
    >
      <Icon name={icon} size={size} color={isActive ? 'primary' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.control },
  active: { backgroundColor: colors.primaryTint },
}));
