import type { ReactNode } from 'react';
import { ColorDot } from '@/components/ui/ColorDot';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { EmptySet } from '@/components/trial/EmptySet';
import { loadTrialSet } from '@/features/trial-designations/loadTrialSet';
import { formatTrialSetLabel } from '@/features/trial-designations/trialSets';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { SetList } from './components/SetList';

export function TrialSetScreen({ navigation, route }: ScreenProps<'TrialSet'>): ReactNode {
  const { issueCodeId } = route.params;
  const setQuery = useQuery(loadTrialSet, issueCodeId);
  const issueCode = setQuery.value?.issueCode;
  return (
    <Screen>
      <Header
        title={issueCode?.name ?? t('trial.set.title')}
        subtitle={issueCode?.trialSet ? formatTrialSetLabel(issueCode.trialSet) : undefined}
        leading={issueCode && <ColorDot color={issueCode.color} size={16} />}
      >
        <IconButton
          icon="download-outline"
          label={t('trial.import.title')}
          onPress={() => navigation.navigate('ImportDesignationList', { issueCodeId })}
        />
      </Header>
      <QueryView query={setQuery}>
        {(contents) =>
          contents.items.length === 0 ? (
            <EmptySet issueCodeId={issueCodeId} />
          ) : (
            <SetList {...contents} />
          )
        }
      </QueryView>
    </Screen>
  );
}
