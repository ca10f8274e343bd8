import { useRead } from '../../api';
import { latestStandingChanges } from '../../api/queries/trust';

/**
 * One listener in place of one for each seller. Its rows replace the profiles already read, so an
 * approval, a revoked badge or a suspension reaches every screen at once.
 */
export function StandingWatcher() {
  useRead(latestStandingChanges, { live: true });
  return null;
}
