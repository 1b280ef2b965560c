import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { ButtonGroup, type Option } from '../ButtonGroup';
import { ListToolbar } from '../ListToolbar';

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
  const countedOptions = options.map(({ label, count, ...option }) => ({
    ...option,
    label: count === null ? label : t('trial.labelWithCount', { label, total: count }),
  }));
  return (
    <ListToolbar>
      <ButtonGroup
        label={t('trial.set.filterLabel')}
        options={countedOptions}
        value={value}
        onChange={onChange}
        style={styles.group}
      />
    </ListToolbar>
  );
}

const styles = StyleSheet.create({ group: { maxWidth: 440 } });
