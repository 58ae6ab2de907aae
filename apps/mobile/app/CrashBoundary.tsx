import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Body, Screen } from '@/components/ui/screen';
import { i18n } from '@/lib/locales/i18n';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen testID="crash">
        <Body className="justify-center">
          <EmptyState
            icon="warning"
            color="fair"
            title={i18n.t('crash.title')}
            text={i18n.t('crash.text')}
          >
            <Button
              label={i18n.t('common.retry')}
              onPress={() => this.setState({ crashed: false })}
            />
          </EmptyState>
        </Body>
      </Screen>
    );
  }
}
