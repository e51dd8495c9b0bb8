import { Component, type ReactNode } from 'react';
import { Problem } from './Problem';

const FAULT = new Error(
  'This page could not be shown. Nothing was changed by that.',
);

export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Problem error={FAULT}>
        <a className="button small" href="/desk/">
          Start again
        </a>
      </Problem>
    );
  }
}
