import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IntegerSlider, type IntegerSliderProps } from '@/components/ui/IntegerSlider';
import { ROW, SPACING } from '@/design/tokens';
import { t } from '@/i18n';

/** A whole number, set by dragging or by the buttons at the slider's ends. */
export function SliderRow(props: IntegerSliderProps): ReactNode {
  const { label, valueText, range, value, onChange } = props;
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
        <IntegerSlider {...props} />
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
  controls: { ...ROW, paddingHorizontal: SPACING.xs },
});
