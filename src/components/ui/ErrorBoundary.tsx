import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Adds a Go back button to the crash screen. */
  onBack?: () => void;
  onError?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with the crash screen, whose Retry remounts them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.hasError) return children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} onBack={onBack} />;
  }
}
