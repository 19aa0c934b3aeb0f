import { Component, type ReactNode } from 'react';

/**
 * Rethrows a render error from a timer, so that it reaches the global error handler, which redacts
 * it. React Native would otherwise pass its message straight to the native crash report.
 */
export class FatalErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    setTimeout(() => {
      throw error;
    });
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}
