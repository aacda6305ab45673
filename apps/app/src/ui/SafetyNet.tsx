import { messageOf } from '@puzzle-book/engine/core/errors';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen, Scroller } from './Screen';

/** Without this, a fault while drawing one screen would blank the whole app. */
export class SafetyNet extends Component<{ onLeave: () => void; children: ReactNode }, { fault?: string }> {
  override state: { fault?: string } = {};

  static getDerivedStateFromError = (error: unknown) => ({ fault: messageOf(error) });

  override render() {
    if (this.state.fault === undefined) return this.props.children;
    return (
      <Screen>
        <Scroller>
          <Notice
            kind="error"
            message={`This screen could not be shown. Your work is kept. (${this.state.fault})`}
          >
            <Button label="Try again" onPress={() => this.setState({ fault: undefined })} />
            <Button label="Go to projects" onPress={this.props.onLeave} />
          </Notice>
        </Scroller>
      </Screen>
    );
  }
}
