import { Component } from 'react';
import Trouble from './Trouble';

class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Trouble
        title="Something went wrong"
        message="This screen hit a problem. Your teams, reminders and checklists are safe."
        onRetry={() => this.setState({ hasFailed: false })}
        onLeave={this.props.onLeave}
      />
    );
  }
}

export default ErrorBoundary;
