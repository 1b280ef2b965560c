import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { t } from '../../../i18n';

interface SliderRowProps {
  label: string;
  valueText: string;
  range: { min: number; max: number };
  value: number;
  onChange: (value: number) => void;
}

/** A whole number, set by dragging or by the buttons at the slider's ends. */
export function SliderRow({ label, valueText, range, value, onChange }: SliderRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        <AppText color="textSecondary" aria-live="polite">
          {valueText}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          color="primary"
          label={t('settings.decrease', { name: label })}
          disabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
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
          style={styles.slider}
        />
        <IconButton
          icon="add"
          color="primary"
          label={t('settings.increase', { name: label })}
          disabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  slider: { flex: 1, height: TOUCH_TARGET },
});
