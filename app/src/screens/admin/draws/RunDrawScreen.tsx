import type { Draw } from '@danchu/domain';
import { useState } from 'react';
import { call, useOnline, useRead } from '../../../api';
import { drawById } from '../../../api/queries/draws';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DrawRow } from '../../../components/draws/DrawRow';
import { useDrawState } from '../../../components/draws/useDrawState';
import { ReadView } from '../../../components/ReadView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { commonText, useText } from '../../../i18n';
import { adminDrawText } from '../../../i18n/text/adminDraws';
import { useGo } from '../../../shell/go';
import { Winners } from './Winners';

export function RunDrawScreen({ drawId }: { drawId: string }) {
  const t = useText(adminDrawText);
  const go = useGo();
  const read = useRead(drawById(drawId), { live: true });
  const steps = read.data && read.data.state !== 'drawn' && <Steps draw={read.data} />;

  return (
    <Screen title={t('draw')} width="form" footer={steps}>
      <ReadView read={read}>
        {(draw) => (
          <>
            <DrawRow draw={draw} onPress={() => go.to('Draw', { drawId })} />
            <Text tone="soft">{draw.prizeDescription}</Text>
            {draw.state === 'drawn' && <Winners drawId={drawId} />}
          </>
        )}
      </ReadView>
    </Screen>
  );
}

function Steps({ draw }: { draw: Draw }) {
  const t = useText(adminDrawText);
  const common = useText(commonText);
  const go = useGo();
  const isOnline = useOnline();
  const [asked, setAsked] = useState<'close' | 'run' | null>(null);
  const drawId = draw.id;
  const count = draw.winnersCount;

  return (
    <>
      {useDrawState(draw) === 'closed' ? (
        <Button label={t('run')} disabled={!isOnline} onPress={() => setAsked('run')} />
      ) : (
        <>
          <Button
            label={common('edit')}
            variant="secondary"
            onPress={() => go.to('AdminDrawForm', { drawId })}
          />
          <Button
            label={t('close')}
            variant="dark"
            disabled={!isOnline}
            onPress={() => setAsked('close')}
          />
        </>
      )}
      <ConfirmSheet
        open={asked === 'close'}
        title={t('closeTitle')}
        message={t('closeBody')}
        confirmLabel={t('closeConfirm')}
        onConfirm={() => call('admin', 'closeDraw', { drawId })}
        onClose={() => setAsked(null)}
      />
      <ConfirmSheet
        open={asked === 'run'}
        title={t('runTitle')}
        message={t('runBody')}
        confirmLabel={t('runConfirm', { count })}
        onConfirm={() => call('admin', 'runDraw', { drawId })}
        onClose={() => setAsked(null)}
      />
    </>
  );
}
