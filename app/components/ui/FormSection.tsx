import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { AppText } from './AppText';
import { ButtonGroup } from './ButtonGroup';

interface FormSectionProps {
  title: string;
  /** An explanation below the controls. */
  hint?: string;
  children?: ReactNode;
}

/** A titled group of controls. Its parent supplies the outer padding. */
export function FormSection({ title, hint, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="secondary" isSemibold color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface ChoiceSectionProps<Value> extends FormSectionProps {
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A FormSection that starts with a ButtonGroup of `values`. */
export function ChoiceSection<Value extends string>({
  title,
  hint,
  values,
  getLabel,
  value,
  onChange,
  children,
}: ChoiceSectionProps<Value>): ReactNode {
  const options = values.map((item) => ({ value: item, label: getLabel(item) }));
  return (
    <FormSection title={title} hint={hint}>
      <ButtonGroup label={title} options={options} value={value} onChange={onChange} />
      {children}
    </FormSection>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
