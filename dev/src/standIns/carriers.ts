import type { Parcel } from '@danchu/domain';
import type { CarrierStatus, ParcelStatus } from '@danchu/functions/integrations/carrierStatus';

export interface Scan extends Parcel {
  status: ParcelStatus;
}

/** Every parcel is in transit until told otherwise. */
export class StandInCarriers implements CarrierStatus {
  constructor(readonly scans: Scan[] = []) {}

  async lookUp({ carrier, trackingNo }: Parcel): Promise<ParcelStatus> {
    const isOfParcel = (scan: Scan) => scan.carrier === carrier && scan.trackingNo === trackingNo;
    return this.scans.findLast(isOfParcel)?.status ?? 'in_transit';
  }

  mark({ carrier, trackingNo }: Parcel, status: ParcelStatus) {
    this.scans.push({ carrier, trackingNo, status });
  }
}
