import type { Parcel } from '@danchu/domain';
import type { Backend } from '@danchu/functions/backend';
import type { Call } from '../calls';
import type { SettableClock } from '../standIns/clock';
import type { Settlement } from '../standIns/gateway/gateway';

/** What a seed works with: the real backend in its own process, on the running stack's stand-ins. */
export interface Stage {
  ctx: Backend['ctx'];
  /** The whole stack's clock. It returns to where it would have been when the seed ends. */
  clock: SettableClock;
  callAs(uid: string | null): Call;
  /** Stores a JPEG or PNG as that member's, and gives its key. */
  upload(uid: string, picture: Buffer): Promise<string>;
  /** What the buyer does on the pay page: approves, unless told to decline. */
  settlePayment(payUrl: string, outcome?: Settlement['outcome']): Promise<void>;
  deliverParcel(parcel: Parcel): Promise<void>;
  /** Runs sweeps and jobs until nothing is due. It also runs when the seed ends. */
  settle(): Promise<void>;
}
