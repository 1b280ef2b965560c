import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/QueryView';
import { getUserMessage, UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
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

export function NoMatches(inputs: SearchInputs): ReactNode {
  const { request, scope, onRequestChange, onScopeChange } = inputs;
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatches.title')}
      message={t('search.noMatches.message')}
    >
      {scope.kind !== 'case' && (
        <Button
          label={t('search.noMatches.searchCase')}
          variant="secondary"
          onPress={() => onScopeChange({ kind: 'case' })}
        />
      )}
      {(request.isWholeWord || request.role !== null) && (
        <Button
          label={t('search.noMatches.clearFilters')}
          variant="secondary"
          onPress={() => onRequestChange({ ...request, isWholeWord: false, role: null })}
        />
      )}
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
