import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/design/theme';
import { CENTERED, RADIUS, RAISED_SHADOW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ButtonGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice out of a few, as segments. They wrap when the text is large. */
export function ButtonGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: ButtonGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="secondary"
                isSemibold={isSelected}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, padding: 3 },
  segment: {
    ...CENTERED,
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - 2,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: RAISED_SHADOW },
}));
