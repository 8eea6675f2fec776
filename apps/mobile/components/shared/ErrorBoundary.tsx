import type { Logger } from '@waxwing/core/logger';
import { ErrorState, Header, Screen } from '@waxwing/ui';
import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  logger: Logger;
  onBack?: () => void;
  children: ReactNode;
}

/** Confines a rendering error to one screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logger.logError('Rendering a screen failed', error);
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <Screen header={onBack && <Header onBack={onBack} />}>
        <ErrorState
          message="This screen could not be shown."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
