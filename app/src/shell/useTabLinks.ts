import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { GestureResponderEvent } from 'react-native';
import { useRead } from '../api';
import { ordersWaitingOn } from '../api/queries/accounts';
import { useText } from '../i18n';
import { shellText } from '../i18n/text/shell';
import { useMyId } from '../session';
import { useGo } from './go';
import { routes, TAB_NAMES, type TabName } from './routes';
import { emitTabReselect } from './tabReselect';

const ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Search,
  Sell: SquarePlus,
  Following: UsersRound,
  My: UserRound,
};

/** The five tabs, for the bar and the sidebar alike. */
export function useTabLinks(current: string | undefined) {
  const t = useText(shellText);
  const go = useGo();
  const myId = useMyId();
  const waiting = useRead(myId ? ordersWaitingOn(myId) : null, { live: true }).data;
  const counts: Partial<Record<TabName, number>> = { My: waiting?.length };

  return TAB_NAMES.map((name) => {
    const count = counts[name] ?? 0;
    const isCurrent = name === current;
    const linkProps = {
      role: 'link',
      href: `/${routes[name].path}`,
      'aria-label': count > 0 ? t('tabWithOrders', { tab: t(name), count }) : t(name),
      'aria-current': isCurrent ? 'page' : undefined,
      accessibilityState: { selected: isCurrent },
      onPress(event: GestureResponderEvent) {
        event.preventDefault();
        if (isCurrent) emitTabReselect();
        go.to(name);
      },
    } as const;
    return { name, label: t(name), Icon: ICONS[name], count, isCurrent, linkProps };
  });
}
