import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
  onLeave?: () => void;
}

/** Keeps a crash inside one screen. */
export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { onLeave } = this.props;
    const actions = (
      <>
        <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
        {onLeave && <Button label="Go back" kind="quiet" onPress={onLeave} />}
      </>
    );
    return (
      <Screen centered footer={actions}>
        <EmptyState
          heading={1}
          title="We dropped a stitch"
          message="This screen ran into a problem. Your saved progress is safe."
        />
      </Screen>
    );
  }
}
