import Bell from 'lucide-react-native/icons/bell';
import { useText } from '../../i18n';
import { notificationText } from '../../i18n/text/notifications';
import { useGo } from '../../shell/go';
import { badgeFigure } from '../CountBadge';
import { IconButton } from '../IconButton';
import { useUnreadCount } from './useUnreadCount';

export function NotificationBell() {
  const t = useText(notificationText);
  const go = useGo();
  const unread = useUnreadCount();
  const name = t('title');
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? t('withUnread', { name, figure: badgeFigure(unread) }) : name}
      count={unread}
      onPress={() => go.to('Notifications')}
    />
  );
}
