import { idOf, type Difference, type Reconciliation } from '@danchu/domain';
import { View } from 'react-native';
import { call, useAction, useOnline, useRead } from '../../../api';
import { reconciliationOf } from '../../../api/queries/admin';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import { PagedList } from '../../../components/PagedList';
import { ReadView } from '../../../components/ReadView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { StatusMessage } from '../../../components/StatusMessage';
import { Text } from '../../../components/Text';
import { showError, showToast } from '../../../components/toast';
import { useFormat, useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminOperationText } from '../../../i18n/text/adminOperations';
import { useGo } from '../../../shell/go';

const WHOLE_LIST = {
  status: 'ready',
  hasMore: false,
  isLoadingMore: false,
  moreError: null,
  loadMore() {},
} as const;

export function DifferencesScreen({ day }: { day: string }) {
  const t = useText(adminOperationText);
  const name = useText(adminText)('reconciliation');
  const format = useFormat();
  const isOnline = useOnline();
  const read = useRead(reconciliationOf(day), { live: true });
  const check = useAction(
    async () => {
      await call('admin', 'reconcile', { day });
      showToast(t('checked'));
    },
    { onError: showError },
  );

  return (
    <Screen
      title={read.data ? format.date(day) : name}
      width="form"
      scroll={false}
      footer={
        read.data && (
          <Button
            label={t('checkAgain')}
            variant="secondary"
            busy={check.isPending}
            disabled={!isOnline}
            onPress={check.run}
          />
        )
      }
    >
      <ReadView read={read}>
        {(report) => (
          <PagedList
            pages={{
              ...WHOLE_LIST,
              data: report.differences.map((one) => ({
                ...one,
                id: idOf(one.kind, one.reference),
              })),
              retry: read.retry,
            }}
            header={<Verdict report={report} />}
            renderItem={(difference) => <DifferenceCard difference={difference} />}
            empty={null}
          />
        )}
      </ReadView>
    </Screen>
  );
}

function Verdict({
  report: { differenceCount: count, movementCount, checkedAt },
}: {
  report: Reconciliation;
}) {
  const t = useText(adminOperationText);
  const time = useFormat().dateTime(checkedAt);
  return (
    <StatusMessage
      tone={count > 0 ? 'warning' : 'success'}
      title={count > 0 ? t('differences', { count }) : t('allMatch')}
      message={`${t('movements', { count: movementCount })} · ${t('checkedAt', { time })}`}
    />
  );
}

function DifferenceCard({ difference }: { difference: Difference }) {
  const t = useText(adminOperationText);
  const format = useFormat();
  const go = useGo();
  const { kind, reference, orderId, inLedger, atGateway } = difference;
  const amount = (won: number | null) => (won === null ? t('absent') : format.won(won));

  return (
    <Card role="group" aria-label={t(kind)}>
      <Section
        title={t(kind)}
        action={{ label: t('openOrder'), onPress: () => go.to('Order', { orderId }) }}
      >
        <FactRow label={t('inLedger')} value={amount(inLedger)} />
        <FactRow label={t('atGateway')} value={amount(atGateway)} />
        <View>
          <Text variant="caption" tone="muted">
            {t('reference')}
          </Text>
          <Text variant="mono" selectable>
            {reference}
          </Text>
        </View>
      </Section>
    </Card>
  );
}
