import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/design/theme';
import { CENTERED, TOUCH_TARGET } from '@/design/tokens';
import { ISSUE_CODE_COLORS } from '@/features/issue-codes/palette';
import { t } from '@/i18n';

type PaletteColorName = keyof typeof ISSUE_CODE_COLORS;

// Groups of four wrap into two rows of eight or, on a narrow phone, four rows of four.
const COLOR_GROUPS = chunk(Object.keys(ISSUE_CODE_COLORS) as PaletteColorName[], 4);

interface ColorPaletteProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPalette({ value, onChange }: ColorPaletteProps): ReactNode {
  const { colors } = useTheme();

  function renderSwatch(colorName: PaletteColorName): ReactNode {
    const color = ISSUE_CODE_COLORS[colorName];
    const isSelected = color === value;
    return (
      <Touchable
        key={color}
        role="radio"
        aria-label={t(`issueCodes.colors.${colorName}`)}
        aria-checked={isSelected}
        feedback="fade"
        onPress={() => onChange(color)}
        style={[styles.target, { borderColor: isSelected ? color : colors.transparent }]}
      >
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isSelected && <Icon name="checkmark" size={20} color="paper" />}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('issueCodes.form.color')} style={styles.palette}>
      {COLOR_GROUPS.map((colorNames) => (
        <View key={colorNames[0]} style={styles.group}>
          {colorNames.map(renderSwatch)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  target: {
    ...CENTERED,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
  },
  swatch: { ...CENTERED, width: 34, height: 34, borderRadius: 17 },
});
