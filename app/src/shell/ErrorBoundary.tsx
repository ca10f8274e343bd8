import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { commonText, useText } from '../i18n';
import { shellText } from '../i18n/text/shell';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const t = useText(shellText);
  const common = useText(commonText);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('crashed')}
        body={t('crashedBody')}
        action={{ label: common('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Around each screen, so that the others still work, and around the whole app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
