import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useIssueCodeForm } from '@/components/issue-codes/useIssueCodeForm';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import {
  formatTrialSetLabel,
  listTrialSets,
  type TrialSetCode,
} from '@/features/trial-designations/trialSets';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

async function loadTrialSetList(
  sql: SqlReader,
  caseId: string,
): Promise<{ caseName: string; sets: TrialSetCode[] }> {
  return { caseName: (await getCase(sql, caseId)).name, sets: await listTrialSets(sql, caseId) };
}

/** Lists each party's sets of trial designations, and starts a new one. */
export function TrialSetsScreen({ navigation, route }: ScreenProps<'TrialSets'>): ReactNode {
  const { caseId } = route.params;
  const setsQuery = useQuery(loadTrialSetList, caseId);
  const { showNewCodeForm } = useIssueCodeForm();

  const createSet = useAction(async () => {
    const initialFields = { trialSet: { partyName: '', kind: 'affirmative' } } as const;
    const issueCode = await showNewCodeForm({ caseId, initialFields });
    if (issueCode?.trialSet) navigation.navigate('TrialSet', { issueCodeId: issueCode.id });
  });

  return (
    <Screen>
      <Header title={t('caseHome.sections.trialSets')} subtitle={setsQuery.value?.caseName} />
      <QueryView query={setsQuery}>
        {({ sets }) =>
          sets.length === 0 ? (
            <EmptyState
              icon="swap-horizontal-outline"
              title={t('caseHome.trialSets.emptyTitle')}
              message={t('caseHome.trialSets.emptyMessage')}
            >
              <Button label={t('caseHome.trialSets.start')} onPress={createSet} />
            </EmptyState>
          ) : (
            <>
              <FlatList
                data={sets}
                renderItem={({ item: { id, name, color, trialSet, usageCount } }) => (
                  <ListRow
                    title={name}
                    subtitle={`${formatTrialSetLabel(trialSet)} · ${t('common.designationCount', { count: usageCount })}`}
                    leading={<ColorDot color={color} />}
                    trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
                    onPress={() => navigation.navigate('TrialSet', { issueCodeId: id })}
                  />
                )}
              />
              <FooterBar>
                <FooterButton
                  label={t('caseHome.trialSets.export')}
                  variant="secondary"
                  onPress={() => navigation.navigate('TrialExport', { caseId })}
                />
                <FooterButton label={t('caseHome.trialSets.new')} icon="add" onPress={createSet} />
              </FooterBar>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
