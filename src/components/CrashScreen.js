// The one boundary that errors in rendering reach. It offers a fresh start.
import { Component } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class CrashScreen extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen headerless scroll>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint={`Your saved drafts are still on this device.\n${error.message}`}
          actionLabel="Try again"
          onAction={() => this.setState({ error: null })}
        />
      </Screen>
    );
  }
}
