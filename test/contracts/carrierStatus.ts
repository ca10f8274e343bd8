import type { Parcel } from '@danchu/domain';
import type { CarrierStatus, ParcelStatus } from '@danchu/functions/integrations/carrierStatus';
import { expect, test } from 'vitest';

export function carrierStatusContract(
  carriers: CarrierStatus,
  parcelThatIs: (status: ParcelStatus) => Promise<Parcel>,
) {
  test.each(['unknown', 'in_transit', 'delivered'] as const)(
    'tells a parcel that is %s',
    async (status) => {
      expect(await carriers.lookUp(await parcelThatIs(status))).toBe(status);
    },
  );

  test('does not take a delivery for that of another carrier’s parcel with the same number', async () => {
    const { carrier, trackingNo } = await parcelThatIs('delivered');
    const another = carrier === 'cj' ? 'lotte' : 'cj';
    expect(await carriers.lookUp({ carrier: another, trackingNo })).not.toBe('delivered');
  });
}
