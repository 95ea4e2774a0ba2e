import { Component, type PropsWithChildren } from 'react';

import { reportError, type CrashReporter } from '@/services/crashReporter';

import { ErrorPage } from './ErrorScreens';

/**
 * Catches render errors above the router's own boundary. React Native would raise them as a native
 * crash, which bypasses the global error handler and uploads the error's message.
 */
export class RootErrorBoundary extends Component<
  PropsWithChildren<{ crashReporter: CrashReporter }>,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    reportError(this.props.crashReporter, 'render', error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorPage failure="render" onRetry={() => this.setState({ hasError: false })} />;
  }
}
