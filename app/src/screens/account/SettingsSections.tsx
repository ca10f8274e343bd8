import { LOCALES, type Locale } from '@danchu/domain';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import Ticket from 'lucide-react-native/icons/ticket';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { openExternalUrl, openInAppBrowser } from '../../components/externalLinks';
import { ListRow } from '../../components/ListRow';
import { setLocale, useLocale, useText } from '../../i18n';
import { accountText } from '../../i18n/text/account';
import { useServices } from '../../integrations/services';
import { useSession } from '../../session';
import { useGo } from '../../shell/go';
import { SettingsGroup } from './SettingsGroup';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Locale, string> = { ko: '한국어', en: 'English' };

export function Identity() {
  const t = useText(accountText);
  const go = useGo();
  const session = useSession();
  if (session.status === 'unknown') return null;
  return (
    <Card rows>
      {session.status === 'member' ? (
        <ListRow
          leading={<Avatar user={session.user} />}
          title={session.user.nickname}
          caption={t('editProfile')}
          onPress={() => go.to('Profile')}
        />
      ) : (
        <ListRow
          icon={LogIn}
          title={t('signIn')}
          caption={t('signInCaption')}
          onPress={() => go.to('SignIn')}
        />
      )}
    </Card>
  );
}

export function Shopping() {
  const t = useText(accountText);
  const go = useGo();
  return (
    <SettingsGroup title={t('shopping')}>
      <ListRow icon={MapPin} title={t('addresses')} onPress={() => go.to('Addresses')} />
      <ListRow icon={Landmark} title={t('bankAccount')} onPress={() => go.to('BankAccount')} />
      <ListRow icon={Heart} title={t('liked')} onPress={() => go.to('Liked')} />
      <ListRow icon={Shirt} title={t('listings')} onPress={() => go.to('MyListings')} />
      <ListRow icon={Ticket} title={t('coupons')} onPress={() => go.to('Coupons')} />
    </SettingsGroup>
  );
}

export function Preferences() {
  const t = useText(accountText);
  const go = useGo();
  return (
    <SettingsGroup title={t('preferences')}>
      <ListRow
        icon={Bell}
        title={t('notifications')}
        onPress={() => go.to('NotificationSettings')}
      />
      <ListRow icon={Ban} title={t('blocked')} onPress={() => go.to('Blocked')} />
    </SettingsGroup>
  );
}

export function Language() {
  const t = useText(accountText);
  const current = useLocale();
  return (
    <SettingsGroup title={t('language')}>
      <View role="radiogroup" aria-label={t('language')}>
        {LOCALES.map((locale) => (
          <Checkbox
            key={locale}
            radio
            label={LANGUAGE_NAMES[locale]}
            value={locale === current}
            onChange={() => setLocale(locale)}
          />
        ))}
      </View>
    </SettingsGroup>
  );
}

export function About() {
  const t = useText(accountText);
  const { termsUrl, privacyUrl, contactEmail } = useServices().settings;
  return (
    <SettingsGroup title={t('about')}>
      <ListRow icon={FileText} title={t('terms')} onPress={() => openInAppBrowser(termsUrl)} />
      <ListRow icon={Shield} title={t('privacy')} onPress={() => openInAppBrowser(privacyUrl)} />
      <ListRow
        icon={Mail}
        title={t('contact')}
        caption={contactEmail}
        onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
      />
    </SettingsGroup>
  );
}
