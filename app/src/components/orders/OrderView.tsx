import { sideOf } from '@danchu/domain';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { orderById } from '../../api/queries/orders';
import { useMember } from '../../session';
import { ReadView } from '../ReadView';
import { Screen } from '../Screen';
import type { OrderProps } from './progress';

interface Props {
  orderId: string;
  title: string;
  /** Draws the whole screen. */
  children: (props: OrderProps) => ReactNode;
}

/** Follows one of the member's orders live, and stands in for its screen until it is there. */
export function OrderView({ orderId, title, children }: Props) {
  const { user } = useMember();
  const read = useRead(orderById(orderId), { live: true, keep: true });
  const side = read.data && sideOf(read.data, user);
  if (read.data && side) return children({ order: read.data, side });

  return (
    <Screen title={title} width="form">
      <ReadView read={read.status === 'ready' ? { ...read, data: null } : read}>
        {() => null}
      </ReadView>
    </Screen>
  );
}
