import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RestartNotice } from './RestartNotice';

type State = { crashed: boolean };

/** Restarting draws the screens afresh over the same notebook, so an unsaved write survives. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <RestartNotice cause="crash" onRestart={() => this.setState({ crashed: false })} />;
  }
}
