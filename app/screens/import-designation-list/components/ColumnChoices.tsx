import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FormSection } from '@/components/ui/FormSection';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { DesignationList } from '@/features/trial-designations/list-parser/designationList';
import { t } from '@/i18n';

interface ColumnChoicesProps {
  columns: DesignationList['columns'];
  selectedKeys: readonly string[];
  onToggle: (columnKey: string) => void;
}

/** Shown only for a chart with ranges in a column besides the designations. */
export function ColumnChoices({ columns, selectedKeys, onToggle }: ColumnChoicesProps): ReactNode {
  const styles = useStyles();
  if (columns.every((column) => column.kind === 'primary')) return null;
  return (
    <View style={styles.container}>
      <FormSection title={t('trial.import.columnsTitle')} hint={t('trial.import.columnsHint')}>
        <View style={styles.chips}>
          {columns.map(({ key, label, entryCount }) => (
            <Chip
              key={key}
              label={t('trial.labelWithCount', {
                label: label || t('trial.import.unnamedColumn'),
                total: entryCount,
              })}
              isChecked={selectedKeys.includes(key)}
              onPress={() => onToggle(key)}
            />
          ))}
        </View>
      </FormSection>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
