import { Component, type ReactNode } from 'react';

import FatalErrorView from 'components/FatalErrorView';

type State = { hasError: boolean };

/** Replaces a screen that throws. The services keep running, so a live meeting goes on. */
export default class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FatalErrorView kind="unexpected" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
