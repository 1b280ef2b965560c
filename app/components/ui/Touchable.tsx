import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/design/theme';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `fade` suits a control with a fill of its own; `shade` darkens the background of a flat one. */
  feedback?: 'shade' | 'fade';
}

/** A Pressable that has the button role by default and shows its pressed and disabled states. */
export function Touchable({ style, feedback = 'shade', ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  const handlePress = useDoubleTapGuard(props.onPress, props['aria-label']);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  shade: { backgroundColor: colors.pressed },
  fade: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
