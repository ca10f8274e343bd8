import { idToken } from '@danchu/app/src/api/auth';
import { queryOf } from '@danchu/app/src/api/descriptions';
import { listen } from '@danchu/app/src/api/reads';
import { App } from '@danchu/app/src/shell/App';
import { Platform } from 'react-native';
import { copies } from './files';
import { standInMediaStore } from './mediaStore';
import { PUSH_DENIED_KEY, standInPush } from './push';
import { sendWithProgress } from './sendWithProgress';
import { settings, standInsUrl } from './settings';
import { TestLogins } from './TestLogins';

const latestNotifications = (userId: string) =>
  queryOf('notifications', {
    where: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
    limit: 3,
  });

const push = standInPush(
  (userId, onChange) => listen(latestNotifications(userId), onChange, console.info),
  () => Platform.OS === 'web' && PUSH_DENIED_KEY in localStorage,
);

const media = standInMediaStore({
  serverUrl: standInsUrl,
  idToken,
  send: sendWithProgress,
  copies,
});

export function DevApp() {
  return <App settings={settings} media={media} push={push} SignInSlot={TestLogins} />;
}
