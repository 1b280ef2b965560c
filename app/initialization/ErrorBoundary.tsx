import { Component, type ReactNode } from 'react';
import { ErrorState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Turns an error during rendering into a screen with Retry; a release build would otherwise exit. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
