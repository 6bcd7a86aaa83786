import { Component, type PropsWithChildren } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer, Screen } from "@/components/ui/Screen";

/** Replaces the screens with a recovery screen after a render error. The store keeps running. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen
        footer={
          <Footer>
            <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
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
