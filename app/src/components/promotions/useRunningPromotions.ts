import { dayOf, isRunning, type Promotion } from '@danchu/domain';
import { min } from 'date-fns/min';
import { serverNow, useHasPassed, useRead } from '../../api';
import { promotionsFrom } from '../../api/queries/promotions';

export function useRunningPromotions(): Promotion[] {
  const now = serverNow();
  const { data: promotions = [] } = useRead(promotionsFrom(dayOf(now)), { live: true, keep: true });

  const changes = promotions
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((time) => time > now);
  // Redraws at the moment that the next one starts or ends.
  useHasPassed(changes.length > 0 ? min(changes) : null);

  return promotions.filter((promotion) => isRunning(promotion, now));
}
