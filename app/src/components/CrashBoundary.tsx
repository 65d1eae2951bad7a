import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FixedPage } from '@/layouts/FixedPage';
import { i18n } from '@/locales/i18n';
import { EmptyState } from './EmptyState';

interface CrashState {
  hasCrashed: boolean;
}

/** An uncaught render error would close the app, and stop a recording with it. */
export class CrashBoundary extends Component<PropsWithChildren, CrashState> {
  state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <FixedPage>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </FixedPage>
    );
  }
}
