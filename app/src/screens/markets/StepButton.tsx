import type { Market } from '@danchu/domain';
import { useState } from 'react';
import { call, refresh, useOnline } from '../../api';
import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toast';
import { useFormat, useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useGo } from '../../shell/go';

interface Props extends Pick<ButtonProps, 'variant' | 'small' | 'disabled'> {
  market: Market;
  step: 'announceMarket' | 'callOffMarket' | 'dissolveMarket';
}

/** One step in a market's life, taken after a sheet has said what it does. */
export function StepButton({ market, step, disabled, ...look }: Props) {
  const t = useText(marketText);
  const format = useFormat();
  const go = useGo();
  const isOnline = useOnline();
  const [isAsking, setIsAsking] = useState(false);

  async function takeStep() {
    await call('wardrobes', step, { marketId: market.id });
    showToast(t(`${step}.done`));
    void refresh('items');
    if (step === 'dissolveMarket') go.backTo('Wardrobe', { userId: market.sellerId });
  }

  return (
    <>
      <Button
        {...look}
        label={t(step)}
        disabled={disabled || !isOnline}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        title={t(`${step}.title`)}
        message={t(`${step}.message`, { time: format.dateTime(market.opensAt) })}
        confirmLabel={t(`${step}.confirm`)}
        danger={step !== 'announceMarket'}
        onConfirm={takeStep}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
