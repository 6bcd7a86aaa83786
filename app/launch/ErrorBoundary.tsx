import { Component, type PropsWithChildren } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer, Screen } from "@/components/ui/Screen";

type ErrorBoundaryProps = PropsWithChildren<{ onRecover(): void }>;

/** Replaces the screens with a recovery screen after a render error. The store keeps running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRecovery = () => {
    this.props.onRecover();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen
        footer={
          <Footer>
            <Button label="Back to Home" onPress={this.handleRecovery} />
          </Footer>
        }
      >
        <EmptyState
          icon="construct"
          tone="warning"
          title="Something went wrong"
          message="Your minutes, your progress and your locks are safe."
        />
      </Screen>
    );
  }
}
