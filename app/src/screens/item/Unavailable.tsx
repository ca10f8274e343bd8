import EyeOff from 'lucide-react-native/icons/eye-off';
import { EmptyState } from '../../components/EmptyState';
import { useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { useGo } from '../../shell/go';

/** Deleted, hidden and suspended read alike: a review under way is no one else's business. */
export function Unavailable({ isBlocked }: { isBlocked: boolean }) {
  const t = useText(itemText);
  const go = useGo();
  return isBlocked ? (
    <EmptyState
      icon={EyeOff}
      title={t('blockedTitle')}
      body={t('blockedBody')}
      action={{ label: t('manageBlocked'), variant: 'secondary', onPress: () => go.to('Blocked') }}
    />
  ) : (
    <EmptyState
      icon={EyeOff}
      title={t('goneTitle')}
      body={t('goneBody')}
      action={{ label: t('browse'), onPress: () => go.to('Search', {}) }}
    />
  );
}
