import { dayOf } from '@danchu/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { call, serverNow, useOnline, usePages } from '../../../api';
import { reconciliations } from '../../../api/queries/admin';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Calendar } from '../../../components/forms/Calendar';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat, useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminOperationText } from '../../../i18n/text/adminOperations';
import { useGo } from '../../../shell/go';

export function ReconciliationsScreen() {
  const t = useText(adminOperationText);
  const format = useFormat();
  const go = useGo();
  const isOnline = useOnline();
  const days = usePages(reconciliations, { live: true });
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Screen
      title={useText(adminText)('reconciliation')}
      width="form"
      scroll={false}
      footer={
        <Button label={t('checkDay')} disabled={!isOnline} onPress={() => setIsChoosing(true)} />
      }
    >
      <PagedList
        pages={days}
        divided
        header={days.data?.[0] && <Text tone="soft">{t('reconcileAbout')}</Text>}
        renderItem={({ id: day, movementCount, differenceCount: count }) => (
          <ListRow
            icon={count > 0 ? TriangleAlert : CircleCheck}
            danger={count > 0}
            title={format.date(day)}
            caption={t('movements', { count: movementCount })}
            value={count > 0 ? t('differences', { count }) : t('matches')}
            onPress={() => go.to('AdminReconciliation', { day })}
          />
        )}
        empty={
          <EmptyState icon={Scale} title={t('noReconciliations')} body={t('reconcileAbout')} />
        }
      />
      {isChoosing && <CheckDaySheet onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}

function CheckDaySheet({ onClose }: { onClose: () => void }) {
  const t = useText(adminOperationText);
  const format = useFormat();
  const go = useGo();
  const today = dayOf(serverNow());
  const [day, setDay] = useState(today);

  async function check() {
    await call('admin', 'reconcile', { day });
    go.to('AdminReconciliation', { day });
  }

  return (
    <ConfirmSheet
      open
      title={t('checkDay')}
      confirmLabel={t('check', { day: format.shortDay(day) })}
      disabled={day > today}
      onConfirm={check}
      onClose={onClose}
    >
      <Calendar value={day} today={today} onChange={setDay} />
    </ConfirmSheet>
  );
}
