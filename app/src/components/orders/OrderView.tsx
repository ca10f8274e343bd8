import { sideOf, type Purchase } from '@danchu/domain';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { orderById } from '../../api/queries/orders';
import { useMember } from '../../session';
import { PlaceholderScreen } from '../PlaceholderScreen';
import type { OrderProps } from './progress';

interface Props {
  orderId: string;
  title: string;
  /** Renders the whole screen for the buyer or the seller. */
  children: (props: OrderProps) => ReactNode;
  /** Renders it for an operator who is neither. */
  renderForOperator?: (order: Purchase) => ReactNode;
}

/** Subscribes to an order, and shows a placeholder screen until it has loaded. */
export function OrderView({ orderId, title, children, renderForOperator }: Props) {
  const { user } = useMember();
  const read = useRead(orderById(orderId), { live: true, keep: true });
  const order = read.data;
  const side = order && sideOf(order, user);

  if (order && side) return children({ order, side });
  if (order?.kind === 'purchase' && user.role === 'admin' && renderForOperator)
    return renderForOperator(order);
  return <PlaceholderScreen title={title} read={read} />;
}
