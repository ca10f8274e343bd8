import type { CarrierStatus } from '@danchu/functions/integrations/carrierStatus';
import type { PaymentGateway } from '@danchu/functions/integrations/paymentGateway';
import { postJson } from '../request';
import type { GatewayCall } from './gateway/faults';
import { readWebhook } from './gateway/webhooks';

/** The stand-in server's gateway, as the backend reaches it from another process. */
export function gatewayAt(serverUrl: string): PaymentGateway {
  const remote = (call: GatewayCall) => async (argument: unknown) =>
    (await postJson(`${serverUrl}/gateway/calls/${call}`, { argument })).json();
  return {
    checkout: remote('checkout'),
    confirm: remote('confirm'),
    findPayment: remote('findPayment'),
    refund: remote('refund'),
    findRefund: remote('findRefund'),
    transfer: remote('transfer'),
    findTransfer: remote('findTransfer'),
    listMovements: remote('listMovements'),
    checkAccountHolder: remote('checkAccountHolder'),
    readWebhook,
  };
}

export const carriersAt = (serverUrl: string): CarrierStatus => ({
  lookUp: async (parcel) => (await postJson(`${serverUrl}/parcels/status`, parcel)).json(),
});
