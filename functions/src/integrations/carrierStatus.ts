import type { Parcel } from '@danchu/domain';

export type ParcelStatus = 'unknown' | 'in_transit' | 'delivered';

export interface CarrierStatus {
  lookUp(parcel: Parcel): Promise<ParcelStatus>;
}
