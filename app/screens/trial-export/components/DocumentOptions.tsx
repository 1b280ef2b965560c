import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChoiceSection, FormSection } from '@/components/ui/FormSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/design/tokens';
import { OPTIONAL_COLUMNS } from '@/features/trial-designations/exports/buildChart';
import type { TrialExportRequest } from '@/features/trial-designations/exports/buildTrialExport';
import { t } from '@/i18n';

const CHART_FORMATS = ['xlsx', 'docx', 'pdf'] as const;
const PAGE_CHOICES = ['designatedPages', 'allPages'] as const;

export interface OptionsProps {
  request: TrialExportRequest;
  onChange: (changes: Partial<TrialExportRequest>) => void;
}

/** The options of the chart and of the marked transcript. */
export function DocumentOptions({ request, onChange }: OptionsProps): ReactNode {
  const isChart = request.type === 'designationChart';
  const lacksCounters = isChart && !request.columns.includes('counter');
  return (
    <>
      <FormSection title={t(isChart ? 'trial.export.columns' : 'trial.export.margin')}>
        <View style={styles.chips}>
          {OPTIONAL_COLUMNS.filter((column) => isChart || column !== 'counter').map((column) => {
            const isUnavailable = lacksCounters && column === 'counterObjection';
            return (
              <Chip
                key={column}
                label={t(`trial.chart.columns.${column}`)}
                isChecked={request.columns.includes(column) && !isUnavailable}
                disabled={isUnavailable}
                onPress={() => onChange({ columns: xor(request.columns, [column]) })}
              />
            );
          })}
        </View>
        {isChart && (
          <SwitchRow
            label={t('video.runTime.chartOption')}
            hint={t('video.runTime.chartHint')}
            value={request.showsRunTimes}
            onChange={(showsRunTimes) => onChange({ showsRunTimes })}
          />
        )}
      </FormSection>
      {isChart ? (
        <ChoiceSection
          title={t('trial.export.format')}
          values={CHART_FORMATS}
          getLabel={(value) => t(`trial.export.formats.${value}`)}
          value={request.format}
          onChange={(format) => onChange({ format })}
        />
      ) : (
        <ChoiceSection
          title={t('trial.export.pages')}
          values={PAGE_CHOICES}
          getLabel={(value) => t(`trial.export.${value}`)}
          value={request.hasDesignatedPagesOnly ? 'designatedPages' : 'allPages'}
          onChange={(value) => onChange({ hasDesignatedPagesOnly: value === 'designatedPages' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
