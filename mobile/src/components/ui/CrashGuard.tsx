import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** An error boundary: a fault in one screen leaves the rest of the app working. */
export class CrashGuard extends Component<{ onBack?(): void; children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    const retry = { title: 'Try Again', onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen title="Something broke" onBack={this.props.onBack}>
        <EmptyState
          failed
          icon="alert-circle-outline"
          message="This screen hit a problem. What you saved is safe."
          action={retry}
        />
      </Screen>
    );
  }
}
