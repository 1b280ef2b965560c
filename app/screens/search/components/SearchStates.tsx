import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/QueryView';
import { getUserMessage, UserFacingError } from '@/data/core/errors';
import { suggestQueries } from '@/features/search/suggestQueries';
import { useData } from '@/hooks/appContext';
import { useQueryValue } from '@/hooks/useQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import type { SearchInput } from '@/screens/search/stores/resultStore';
import type { SearchInputs } from './SearchControls';

export function NoTranscripts({ caseId }: { caseId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('search.noTranscripts.title')}
      message={t('search.noTranscripts.message')}
    >
      <Button
        label={t('search.noTranscripts.action')}
        onPress={() => navigation.navigate('Import', { caseId, kind: 'transcript' })}
      />
    </EmptyState>
  );
}

export interface WideningAction {
  label: string;
  run: () => void;
}

/** Returns the actions that remove the scope or the filters, for a search without hits. */
export function listWideningActions(inputs: SearchInputs): WideningAction[] {
  const { request, scope, onRequestChange, onScopeChange } = inputs;
  return compact([
    scope.kind !== 'case' && {
      label: t('search.noMatches.searchCase'),
      run: () => onScopeChange({ kind: 'case' }),
    },
    (request.isWholeWord || request.role !== null) && {
      label: t('search.noMatches.clearFilters'),
      run: () => onRequestChange({ ...request, isWholeWord: false, role: null }),
    },
  ]);
}

export function NoMatches(props: SearchInputs & { input: SearchInput }): ReactNode {
  const { input, request, onRequestChange } = props;
  const data = useData();
  const task = useTask(input.key, (signal) =>
    suggestQueries(data, input.transcripts, input.request, { signal, scope: input.scope }),
  );
  const suggestions = useQueryValue(task) ?? [];
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatches.title')}
      message={t(`search.noMatches.${suggestions.length > 0 ? 'suggestionsMessage' : 'message'}`)}
    >
      {suggestions.map(({ query, hitCount, isCapped }) => (
        <Button
          key={query}
          label={t(`search.noMatches.${isCapped ? 'cappedSuggestion' : 'suggestion'}`, {
            query,
            count: hitCount,
          })}
          icon="search-outline"
          variant="secondary"
          onPress={() => onRequestChange({ ...request, query })}
        />
      ))}
      {listWideningActions(props).map(({ label, run }) => (
        <Button key={label} label={label} variant="secondary" onPress={run} />
      ))}
    </EmptyState>
  );
}

export function SearchFailure(props: { error: unknown; onRetry: () => void }): ReactNode {
  const message = getUserMessage(props.error, t('common.errors.read'));
  // A UserFacingError means that the query is invalid, so Retry would fail again.
  if (props.error instanceof UserFacingError) {
    return (
      <EmptyState
        icon="help-circle-outline"
        iconColor="warning"
        title={t('search.invalidQuery')}
        message={message}
      />
    );
  }
  return <ErrorState title={t('search.failed')} message={message} onRetry={props.onRetry} />;
}
