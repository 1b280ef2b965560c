import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { ButtonGroup, type Option } from '@/components/ui/ButtonGroup';
import { ListToolbar } from '@/components/ui/ListToolbar';
import { useFontScale } from '@/components/ui/useFontScale';

/** Keeps the three options from spreading over the width of a tablet. */
const MAX_WIDTH = 440;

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
  const maxWidth = MAX_WIDTH * useFontScale();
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
        style={{ maxWidth }}
      />
    </ListToolbar>
  );
}
