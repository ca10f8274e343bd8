import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useText } from '../../i18n';
import { sellText } from '../../i18n/text/sell';

export function StartOver({ onConfirm }: { onConfirm: () => void }) {
  const t = useText(sellText);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label={t('startOver')} variant="quiet" small onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('startOverTitle')}
        message={t('startOverMessage')}
        confirmLabel={t('clearDraft')}
        danger
        onConfirm={onConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
