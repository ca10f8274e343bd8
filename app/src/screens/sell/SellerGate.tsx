import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { SuspensionNotice } from '../../components/trust/SuspensionNotice';
import { useMe } from '../../session';

/** A suspended seller is told why, in place of a form that the server would refuse. */
export function SellerGate({ title, children }: { title: string; children: ReactNode }) {
  if (!useMe()?.record.suspended) return children;
  return (
    <Screen title={title} width="form">
      <SuspensionNotice />
    </Screen>
  );
}
