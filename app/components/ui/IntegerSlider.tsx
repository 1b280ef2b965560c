import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/design/theme';
import { TOUCH_TARGET } from '@/design/tokens';

export interface IntegerSliderProps {
  label: string;
  /** The value with its unit, which screen readers speak. */
  valueText: string;
  range: { min: number; max: number };
  value: number;
  onChange: (value: number) => void;
}

/** The system's slider in the theme's colors. It fills the rest of its row. */
export function IntegerSlider({
  label,
  valueText,
  range,
  value,
  onChange,
  style,
}: IntegerSliderProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <Slider
      // The native slider ignores aria props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={range.min}
      maximumValue={range.max}
      step={1}
      tapToSeek
      value={value}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      onValueChange={onChange}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
