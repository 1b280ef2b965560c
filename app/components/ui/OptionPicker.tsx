import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { createStyles, useTheme } from '@/design/theme';
import { FONTS, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { Button } from './Button';
import type { Option } from './ButtonGroup';
import { FieldButton } from './FieldButton';
import { Sheet } from '@/components/overlays/Sheet';

interface OptionPickerProps {
  label: string;
  options: readonly Option<string>[];
  /** Must be one of the options: the system picker would otherwise show the first without an event. */
  value: string;
  onChange: (value: string) => void;
}

/** One choice out of many, with the system's picker: a wheel on iOS, a dialog on Android. */
export function OptionPicker(props: OptionPickerProps): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const openOverlay = useOverlay();
  const text = options.find((option) => option.value === value)?.label ?? null;

  async function showWheel(): Promise<void> {
    const newValue = await openOverlay<string>((close) => (
      <WheelSheet {...props} onClose={close} />
    ));
    if (newValue !== undefined) onChange(newValue);
  }

  if (Platform.OS === 'ios') return <FieldButton label={label} text={text} onPress={showWheel} />;
  // Android's picker opens its own dialog, so it is a transparent overlay on the styled field.
  return (
    <View>
      <View aria-hidden>
        <FieldButton label={label} text={text} focusable={false} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        style={styles.invisiblePicker}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

function renderItems(options: OptionPickerProps['options'], color?: string): ReactNode {
  return options.map((option) => <Picker.Item key={option.value} {...option} color={color} />);
}

function WheelSheet({
  label,
  options,
  value,
  onClose,
}: OptionPickerProps & { onClose: (value?: string) => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [wheelValue, setWheelValue] = useState(value);
  return (
    <Sheet title={label} onDismiss={onClose}>
      <Picker
        accessibilityLabel={label}
        selectedValue={wheelValue}
        onValueChange={setWheelValue}
        itemStyle={styles.wheelItem}
      >
        {renderItems(options, colors.text)}
      </Picker>
      <Button
        label={t('common.done')}
        onPress={() => onClose(wheelValue)}
        style={styles.doneButton}
      />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  // TalkBack skips a view whose opacity is 0.
  invisiblePicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: { fontFamily: FONTS.regular, fontSize: TYPOGRAPHY.title.fontSize },
  doneButton: { margin: SPACING.lg },
}));
