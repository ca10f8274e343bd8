import { useText } from '../../i18n';
import { deadlineText } from '../../i18n/text/orderProgress';
import { TimeLeft } from '../TimeLeft';
import { deadlineOf, type OrderProps } from './progress';
import { useOrderTime } from './useOrderTime';

export function OrderDeadline({ order, side }: OrderProps) {
  const t = useText(deadlineText);
  const deadline = deadlineOf(order, useOrderTime(order));
  if (!deadline) return null;
  const { kind, from, until } = deadline;
  return <TimeLeft from={from} until={until} label={(left) => t(`${kind}.${side}`, { left })} />;
}
