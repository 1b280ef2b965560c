import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { t } from '../../i18n';
import { ButtonGroup, type Option } from '../ButtonGroup';

interface FilterBarProps<Value> {
  /** A count follows its label, unless it is null. */
  options: readonly (Option<Value> & { count: number | null })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses which rows the list below it shows. */
export function FilterBar<Value extends string>({
  options,
  value,
  onChange,
}: FilterBarProps<Value>): ReactNode {
  const styles = useStyles();
  const countedOptions = options.map(({ label, count, ...option }) => ({
    ...option,
    label: count === null ? label : t('trial.labelWithCount', { label, total: count }),
  }));
  return (
    <View style={styles.bar}>
      <ButtonGroup
        label={t('trial.set.filterLabel')}
        options={countedOptions}
        value={value}
        onChange={onChange}
        style={styles.group}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  group: { maxWidth: 440 },
}));
