import { Component } from 'react';
import type { ReactNode } from 'react';
import { restartApp } from '../../platform/shell';
import { Trouble } from './Trouble';

interface Props {
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? <Trouble kind="crashed" onRetry={restartApp} /> : this.props.children;
  }
}
