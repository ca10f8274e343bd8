import type { User } from '@danchu/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SellerName } from '../../components/sellers/SellerName';
import { Text, useHasLargeText } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SuspensionNotice } from '../../components/trust/SuspensionNotice';
import { useText } from '../../i18n';
import { myText } from '../../i18n/text/my';
import { useGo } from '../../shell/go';
import { colors, size, space } from '../../theme';

const FOR_EVERYONE = [
  ['Liked', Heart],
  ['Coupons', Ticket],
  ['Events', Gift],
  ['Addresses', MapPin],
  ['MyListings', Shirt],
  ['Payouts', Wallet],
  ['SellerRecord', ShieldCheck],
] as const;

const BY_ROLE = {
  member: ['Verification', BadgeCheck],
  influencer: ['Studio', ChartLine],
  admin: ['Admin', ClipboardList],
} as const;

export function ProfileShortcuts({ user }: { user: User }) {
  const t = useText(myText);
  const go = useGo();
  const width = useHasLargeText() ? '50%' : '25%';
  return (
    <>
      <Touchable onPress={() => go.to('Wardrobe', { userId: user.id })} style={styles.profile}>
        <Avatar user={user} size={56} />
        <View style={styles.words}>
          <SellerName sellerId={user.id} variant="heading" />
          <Text variant="caption" tone="amber">
            {t('wardrobe')}
          </Text>
        </View>
      </Touchable>
      <SuspensionNotice />
      <Card style={styles.shortcuts}>
        {[...FOR_EVERYONE, BY_ROLE[user.role]].map(([route, Icon]) => (
          <Touchable key={route} onPress={() => go.to(route)} style={[styles.shortcut, { width }]}>
            <Icon size={size.icon} strokeWidth={1.8} color={colors.text} />
            <Text variant="caption" tone="soft" center>
              {t(route)}
            </Text>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    padding: 0,
    paddingVertical: space.sm,
  },
  shortcut: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.md,
  },
});
