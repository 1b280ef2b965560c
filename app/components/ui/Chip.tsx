import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Makes the chip a toggle. Without it, the chip is a button. */
  isChecked?: boolean;
  /** Makes the chip a button that opens a choice. It is tinted while `isActive`. */
  menu?: { isActive: boolean };
  leading?: ReactNode;
}

export function Chip({ label, isChecked, menu, leading, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const isTinted = isChecked ?? menu?.isActive;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      feedback="fade"
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isTinted && styles.checkedChip]}>
        {leading}
        {isChecked && <Icon name="checkmark" size={16} color="primary" />}
        <AppText
          variant="secondary"
          color={isTinted ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {menu && (
          <Icon name="chevron-down" size={14} color={isTinted ? 'primary' : 'textSecondary'} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    ...ROW,
    ...borders.all,
    minHeight: 34,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: 17,
    backgroundColor: colors.fill,
  },
  checkedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
