import type { ReactNode } from 'react';
import { createStyles } from '@/design/theme';
import { RADIUS, ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface FieldButtonProps extends TouchableProps {
  /** Names the field for screen readers. */
  label: string;
  /** The current value, or null to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
}

/** Looks like a text field and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder = label,
  icon = 'chevron-down',
  leading,
  style,
  ...props
}: FieldButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      {...props}
      style={[styles.field, style]}
    >
      {leading}
      <AppText
        color={text === null ? 'textSecondary' : 'text'}
        numberOfLines={2}
        style={styles.text}
      >
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  field: {
    ...ROW,
    ...borders.all,
    minHeight: TOUCH_TARGET,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
