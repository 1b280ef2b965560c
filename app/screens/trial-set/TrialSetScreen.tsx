import type { ReactNode } from 'react';
import { useOpenExcerpts } from '@/components/issue-codes/useOpenExcerpts';
import { ColorDot } from '@/components/ui/ColorDot';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { EmptySet } from '@/components/trial/EmptySet';
import { loadTrialSet } from '@/features/trial-designations/loadTrialSet';
import { formatTrialSetLabel } from '@/features/trial-designations/trialSets';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { SetList } from './components/SetList';

export function TrialSetScreen({ navigation, route }: ScreenProps<'TrialSet'>): ReactNode {
  const { issueCodeId } = route.params;
  const setQuery = useQuery(loadTrialSet, issueCodeId);
  const issueCode = setQuery.value?.issueCode;
  const openExcerpts = useAction(useOpenExcerpts());
  return (
    <Screen>
      <Header
        title={issueCode?.name ?? t('trial.set.title')}
        subtitle={issueCode?.trialSet ? formatTrialSetLabel(issueCode.trialSet) : undefined}
        leading={issueCode && <ColorDot color={issueCode.color} size={16} />}
      >
        {issueCode && setQuery.value?.items.length !== 0 && (
          <IconButton
            icon="documents-outline"
            label={t('excerpts.open')}
            onPress={() => openExcerpts(issueCode)}
          />
        )}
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
