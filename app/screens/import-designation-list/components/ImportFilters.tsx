import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FormSection } from '@/components/ui/FormSection';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type {
  ImportChoices,
  ListParty,
} from '@/features/trial-designations/list-import/importChoices';
import type { DesignationList } from '@/features/trial-designations/list-parser/designationList';
import { t } from '@/i18n';

interface ChipGroupProps {
  title: string;
  hint?: string;
  options: readonly { key: string; label: string; entryCount: number }[];
  selectedKeys: readonly string[];
  onChange: (selectedKeys: string[]) => void;
}

function ChipGroup({ title, hint, options, selectedKeys, onChange }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <FormSection title={title} hint={hint}>
      <View style={styles.chips}>
        {options.map(({ key, label, entryCount }) => (
          <Chip
            key={key}
            label={t('trial.labelWithCount', {
              label: label || t('trial.import.unnamedColumn'),
              total: entryCount,
            })}
            isChecked={selectedKeys.includes(key)}
            onPress={() => onChange(xor(selectedKeys, [key]))}
          />
        ))}
      </View>
    </FormSection>
  );
}

interface ImportFiltersProps {
  columns: DesignationList['columns'];
  parties: readonly ListParty[];
  acceptsObjections: boolean;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** The parties and columns to import. A group appears only if the list offers a choice. */
export function ImportFilters({
  columns,
  parties,
  acceptsObjections,
  choices,
  onChange,
}: ImportFiltersProps): ReactNode {
  const styles = useStyles();
  const objectionColumns = columns.filter(
    ({ kind }) => kind === 'objection' || kind === 'unclearObjection',
  );
  const rangeColumns = columns.filter((column) => !objectionColumns.includes(column));
  const showsRangeColumns = rangeColumns.some(({ kind }) => kind !== 'primary');
  const showsObjections = acceptsObjections && objectionColumns.length > 0;
  if (parties.length === 0 && !showsRangeColumns && !showsObjections) return null;

  const columnProps = {
    selectedKeys: choices.columnKeys,
    onChange: (columnKeys: string[]) => onChange({ columnKeys }),
  };
  const hasUnclearObjections = objectionColumns.some(({ kind }) => kind === 'unclearObjection');
  return (
    <View style={styles.container}>
      {parties.length > 0 && (
        <ChipGroup
          title={t('trial.import.partiesTitle')}
          options={parties.map(({ name, entryCount }) => ({
            key: name,
            label: name || t('trial.import.noParty'),
            entryCount,
          }))}
          selectedKeys={choices.parties}
          onChange={(names) => onChange({ parties: names })}
        />
      )}
      {showsRangeColumns && (
        <ChipGroup title={t('trial.import.columnsTitle')} options={rangeColumns} {...columnProps} />
      )}
      {showsObjections && (
        <ChipGroup
          title={t('trial.import.objectionsTitle')}
          hint={hasUnclearObjections ? t('trial.import.unclearObjections') : undefined}
          options={objectionColumns}
          {...columnProps}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
