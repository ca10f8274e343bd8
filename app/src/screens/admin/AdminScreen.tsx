import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refresh, useRead, type CountDescription } from '../../api';
import { waiting } from '../../api/queries/admin';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/text/admin';
import { useGo } from '../../shell/go';
import { space } from '../../theme';
import { HolidayWarning } from './holidays/HolidayWarning';

export function AdminScreen() {
  const t = useText(adminText);
  const go = useGo();
  return (
    <Screen title={t('admin')} onRefresh={() => refresh(...Object.values(waiting))}>
      <HolidayWarning />
      <View style={styles.groups}>
        <Group title={t('money')}>
          <Desk
            name="disputes"
            icon={Gavel}
            queue={waiting.disputes}
            onPress={() => go.to('AdminDisputes')}
          />
          <Desk
            name="payouts"
            icon={Banknote}
            queue={waiting.payouts}
            onPress={() => go.to('AdminPayouts')}
          />
          <Desk
            name="reconciliation"
            icon={Scale}
            queue={waiting.differences}
            onPress={() => go.to('AdminReconciliations')}
          />
        </Group>
        <Group title={t('trust')}>
          <Desk
            name="applications"
            icon={BadgeCheck}
            queue={waiting.applications}
            onPress={() => go.to('AdminApplications')}
          />
          <Desk
            name="reports"
            icon={Flag}
            queue={waiting.reports}
            onPress={() => go.to('AdminReports')}
          />
          <Desk
            name="suspensions"
            icon={UserX}
            queue={waiting.suspensions}
            onPress={() => go.to('AdminSuspensions')}
          />
        </Group>
        <Group title={t('events')}>
          <Desk name="promotions" icon={Ticket} onPress={() => go.to('AdminPromotions')} />
          <Desk
            name="draws"
            icon={Gift}
            queue={waiting.draws}
            onPress={() => go.to('AdminDraws')}
          />
          <Desk
            name="prizes"
            icon={Package}
            queue={waiting.prizes}
            onPress={() => go.to('AdminPrizes')}
          />
        </Group>
        <Group title={t('system')}>
          <Desk name="holidays" icon={CalendarDays} onPress={() => go.to('AdminHolidays')} />
          <Desk name="jobs" icon={Wrench} queue={waiting.jobs} onPress={() => go.to('AdminJobs')} />
          <Desk name="log" icon={ScrollText} onPress={() => go.to('AdminLog')} />
        </Group>
      </View>
    </Screen>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title} style={styles.group}>
      <Card rows>{children}</Card>
    </Section>
  );
}

type Described<Key> = Key extends `${infer Name}.about` ? Name : never;

interface DeskProps {
  name: Described<keyof typeof adminText.phrases.ko>;
  icon: LucideIcon;
  queue?: CountDescription;
  onPress: () => void;
}

function Desk({ name, queue, ...row }: DeskProps) {
  const t = useText(adminText);
  const count = useRead(queue ?? null);
  // A count that failed must not pass for an empty queue.
  const caption = queue && count.status === 'failed' ? t('countsFailed') : t(`${name}.about`);
  return <ListRow {...row} title={t(name)} caption={caption} count={count.data} />;
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xl },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
});
