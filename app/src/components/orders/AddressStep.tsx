import type { Address } from '@danchu/domain';
import { useState } from 'react';
import { call, useAction, useOnline } from '../../api';
import { AddressPicker } from '../addresses/AddressPicker';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { Section } from '../Section';

interface Props {
  orderId: string;
  action: 'givePrizeAddress' | 'giveReturnAddress';
  title: string;
  label: string;
}

/** For an order that waits for an address. */
export function AddressStep({ orderId, action, title, label }: Props) {
  const online = useOnline();
  const [chosen, setChosen] = useState<Address | null>(null);
  const give = useAction((address: Address) => call('orders', action, { orderId, address }));

  return (
    <Section title={title}>
      <AddressPicker value={chosen} onChange={setChosen} />
      <ErrorMessage error={give.error} />
      {chosen && (
        <Button
          label={label}
          busy={give.isPending}
          disabled={!online}
          onPress={() => give.run(chosen)}
        />
      )}
    </Section>
  );
}
