import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useText } from '../i18n';
import { shellText } from '../i18n/text/shell';
import { useGo } from './go';

export function NotFoundScreen() {
  const t = useText(shellText);
  const go = useGo();
  return (
    <Screen>
      <EmptyState
        title={t('notFound')}
        body={t('notFoundBody')}
        action={{ label: t('goHome'), onPress: () => go.to('Home') }}
      />
    </Screen>
  );
}
