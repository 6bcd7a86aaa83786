import { Component, type PropsWithChildren } from "react";

type BoundaryProps = PropsWithChildren<{ isInBackground: boolean }>;

/** Catches a render error, and rethrows it once `isInBackground` is false. */
export class BackgroundErrorBoundary extends Component<BoundaryProps, { error: Error | null }> {
  state = { error: null };

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    if (this.props.isInBackground) return null;
    throw this.state.error;
  }
}
