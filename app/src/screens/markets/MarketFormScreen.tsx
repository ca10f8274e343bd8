import {
  after,
  DAY,
  dayOf,
  hasMarketOpened,
  HOUR,
  marketActions,
  MAX_MARKET_NOTE,
  MAX_MARKET_TITLE,
  startOf,
  type Market,
} from '@danchu/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { call, serverNow, useRead } from '../../api';
import { marketById } from '../../api/queries/markets';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { PhotoField } from '../../components/photos/PhotoField';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { showToast } from '../../components/toast';
import { commonText, useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';

export function MarketFormScreen({ marketId }: { marketId?: string }) {
  const t = useText(marketText);
  const myId = useMyId();
  const read = useRead(marketId ? marketById(marketId) : null, { live: true });
  if (!marketId) return <MarketForm />;
  if (read.data?.sellerId === myId) return <MarketForm market={read.data} />;
  return <PlaceholderScreen title={t('edit')} read={read} />;
}

const getTomorrowEvening = () => after(startOf(dayOf(serverNow())), DAY + 20 * HOUR);

const getDefaultValues = (market?: Market) => ({
  id: market?.id ?? uuid.v4(),
  title: market?.title ?? '',
  note: market?.note ?? '',
  coverKey: market?.coverKey ?? null,
  opensAt: (market?.opensAt ?? getTomorrowEvening()).toISOString(),
});

function getTiming(market?: Market) {
  if (market?.state !== 'announced') return 'draft';
  return hasMarketOpened(market, serverNow()) ? 'open' : 'coming';
}

function MarketForm({ market }: { market?: Market }) {
  const t = useText(marketText);
  const common = useText(commonText);
  const go = useGo();
  const [defaultValues] = useState(() => getDefaultValues(market));
  const form = useSchemaForm({
    schema: marketActions.saveMarket.input,
    defaultValues,
    fieldOf: {
      market_time_passed: 'opensAt',
      market_too_far_ahead: 'opensAt',
      market_already_open: 'opensAt',
    },
    onSubmit: async (typed) => {
      await call('wardrobes', 'saveMarket', typed);
      if (market) showToast(common('saved'));
      go.backTo('Market', { marketId: typed.id });
    },
  });
  const { control } = form;
  const timing = getTiming(market);

  return (
    <FormScreen
      title={t(market ? 'edit' : 'newMarket')}
      form={form}
      submitLabel={market ? common('save') : t('create')}
    >
      {!market && <StatusMessage icon={EyeOff} message={t('draftHint')} />}
      <TextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titleExample')}
        countTo={MAX_MARKET_TITLE}
      />
      <DateTimeField
        control={control}
        name="opensAt"
        label={t('opensAt')}
        hint={t(`timeHint.${timing}`)}
        disabled={timing === 'open'}
      />
      <PhotoField control={control} name="coverKey" label={t('cover')} optional />
      <TextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('noteExample')}
        countTo={MAX_MARKET_NOTE}
        multiline
        optional
      />
    </FormScreen>
  );
}
