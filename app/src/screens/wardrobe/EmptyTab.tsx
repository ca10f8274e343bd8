import type { User } from '@danchu/domain';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Shirt from 'lucide-react-native/icons/shirt';
import { EmptyState } from '../../components/EmptyState';
import { useUnblock } from '../../components/trust/useUnblock';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { useGo } from '../../shell/go';
import type { Tab } from './WardrobeTabs';

/** Why a wardrobe's pieces are not shown. */
export type Closure = 'suspended' | 'blocked';

interface Props {
  owner: User;
  isMine: boolean;
  tab: Tab;
  closure: Closure | null;
  /** Given while a chip narrows the rail. */
  onClearFilters?: () => void;
}

const quietly = (label: string, onPress: () => void) => ({
  label,
  onPress,
  variant: 'secondary' as const,
});

export function EmptyTab({ owner, isMine, tab, closure, onClearFilters }: Props) {
  const t = useText(wardrobeText);
  const go = useGo();
  const unblock = useUnblock(owner.id);
  const title = t(`empty.${tab}`);
  const browse = quietly(t('browse'), () => go.to('Search', {}));

  if (tab === 'reviews')
    return <EmptyState icon={MessageSquareText} title={title} body={t('emptyReviews')} />;
  if (closure) {
    const action = closure === 'blocked' ? quietly(t('unblock'), unblock.run) : browse;
    return (
      <EmptyState
        icon={Ban}
        title={t(`${closure}Title`)}
        body={t(`${closure}Body`)}
        action={action}
      />
    );
  }
  if (onClearFilters)
    return (
      <EmptyState
        icon={Shirt}
        title={t('noMatch')}
        action={quietly(t('clearFilters'), onClearFilters)}
      />
    );
  if (tab === 'sold') return <EmptyState icon={Shirt} title={title} body={t('emptySold')} />;
  if (isMine)
    return (
      <EmptyState
        icon={Shirt}
        title={title}
        body={t('emptyMine')}
        action={{ label: t('sell'), onPress: () => go.to('Sell') }}
      />
    );
  return (
    <EmptyState
      icon={Shirt}
      title={title}
      body={owner.verified ? t('emptyFollow') : undefined}
      action={browse}
    />
  );
}
