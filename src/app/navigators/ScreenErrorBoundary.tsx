import {Component, type ReactElement, type ReactNode} from 'react';

import {CrashScreen} from '../../screens/startup/CrashScreen';

type ScreenErrorBoundaryProps = {children: ReactNode};

type ScreenErrorBoundaryState = {hasCrashed: boolean};

/** Confines a render error to its screen. The outbox lives outside React and keeps draining. */
class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, ScreenErrorBoundaryState> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return {hasCrashed: true};
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}

export const renderInErrorBoundary = ({children}: ScreenErrorBoundaryProps): ReactElement => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
