import { Component, type ReactNode } from 'react';
import { Blank } from '../components/Blank';
import { Button } from '../components/Button';
import { i18n } from '../i18n';

/** Keeps a fault in one screen from leaving the user with an empty one. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Blank
        icon="alert-circle-outline"
        tone="error"
        title={i18n.t('common.crashTitle')}
        text={i18n.t('common.crashText')}
      >
        <Button label={i18n.t('common.tryAgain')} onPress={() => this.setState({ crashed: false })} />
      </Blank>
    );
  }
}
