import type { Dispute } from '@danchu/domain';
import { useRead } from '../../api';
import { disputeAbout } from '../../api/queries/orders';
import { ItemRow } from '../../components/items/ItemRow';
import { OrderView } from '../../components/orders/OrderView';
import type { OrderProps } from '../../components/orders/progress';
import { Situation } from '../../components/orders/Situation';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { useGo } from '../../shell/go';
import { AddStatement } from './AddStatement';
import { ReturnProgress } from './ReturnProgress';
import { Settlements } from './Settlements';
import { Statements } from './Statements';

export function DisputeScreen({ orderId }: { orderId: string }) {
  const t = useText(disputeText);
  return (
    <OrderView orderId={orderId} title={t('title')}>
      {(props) => <DisputePage {...props} />}
    </OrderView>
  );
}

function DisputePage(props: OrderProps) {
  const t = useText(disputeText);
  const go = useGo();
  const { id: orderId, listing, itemReturn } = props.order;
  const returnReason = itemReturn?.ruling.reason;

  return (
    <Screen title={t('title')} width="form">
      <ReadView read={useRead(disputeAbout(orderId), { live: true })}>
        {(dispute) => (
          <>
            {dispute.state === 'open' ? <Situation {...props} /> : <Outcome dispute={dispute} />}
            {dispute.state === 'open' && returnReason ? (
              <StatusMessage title={t('reason')} message={returnReason} />
            ) : null}
            <ItemRow listing={listing} onPress={() => go.backTo('Order', { orderId })} />
            {dispute.state === 'open' && <ReturnProgress {...props} />}
            <Statements dispute={dispute}>
              {dispute.state === 'open' && <AddStatement orderId={orderId} />}
            </Statements>
            <Settlements {...props} reason={dispute.reason} />
          </>
        )}
      </ReadView>
    </Screen>
  );
}

function Outcome({ dispute: { state, ruling } }: { dispute: Dispute }) {
  const t = useText(disputeText);
  const upheld = ruling?.upheld && t('upheld', { reason: t(ruling.upheld) });
  return (
    <StatusMessage
      title={t(state === 'refunded' ? 'refunded' : 'released')}
      message={[upheld, ruling?.reason].filter(Boolean).join('\n')}
    />
  );
}
