import {
  DEFAULT_CAP_PER_ORDER,
  PROMOTION_KINDS,
  promotionAdminActions,
  type Promotion,
} from '@danchu/domain';
import { useWatch } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { call, serverNow, useRead } from '../../../api';
import { promotionById } from '../../../api/queries/promotions';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { WonField } from '../../../components/forms/WonField';
import { PhotoField } from '../../../components/photos/PhotoField';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { BANNER_RATIO } from '../../../components/promotions/Banner';
import { showToast } from '../../../components/toast';
import { commonText, useFormat, useText } from '../../../i18n';
import { adminPromotionText } from '../../../i18n/text/adminPromotions';
import { useGo } from '../../../shell/go';

export function PromotionFormScreen({ promotionId }: { promotionId?: string }) {
  const t = useText(adminPromotionText);
  const read = useRead(promotionId ? promotionById(promotionId) : null);
  if (promotionId && !read.data) return <PlaceholderScreen title={t('edit')} read={read} />;
  return <PromotionForm stored={read.data ?? undefined} />;
}

function PromotionForm({ stored }: { stored?: Promotion }) {
  const t = useText(adminPromotionText);
  const common = useText(commonText);
  const format = useFormat();
  const go = useGo();
  const form = useSchemaForm({
    schema: promotionAdminActions.savePromotion.input,
    defaultValues: {
      id: uuid.v4(),
      title: '',
      kind: 'coupon',
      valueType: 'amount',
      active: true,
      ...stored,
      value: stored ? format.number(stored.value) : '',
      capPerOrder: format.number(stored?.capPerOrder ?? DEFAULT_CAP_PER_ORDER),
      startsAt: (stored?.startsAt ?? serverNow()).toISOString(),
      endsAt: stored?.endsAt.toISOString(),
    },
    async onSubmit(typed) {
      await call('admin', 'savePromotion', typed);
      showToast(common('saved'));
      go.backTo('AdminPromotions');
    },
  });
  const { control } = form;
  const isPercent = useWatch({ control, name: 'valueType' }) === 'percent';
  const limit = {
    control,
    optional: true,
    inputMode: 'numeric',
    placeholder: t('noLimit'),
  } as const;

  return (
    <FormScreen title={t(stored ? 'edit' : 'create')} form={form}>
      <TextField control={control} name="title" label={t('title')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        hint={t('kindHint')}
        options={stored ? [stored.kind] : PROMOTION_KINDS}
        labelOf={(kind) => t(`kind.${kind}`)}
      />
      <ChoiceField
        control={control}
        name="valueType"
        label={t('valueType')}
        options={['amount', 'percent'] as const}
        labelOf={(type) => t(`valueType.${type}`)}
      />
      {isPercent ? (
        <>
          <TextField
            control={control}
            name="value"
            label={t('percent')}
            inputMode="numeric"
            suffix="%"
          />
          <WonField control={control} name="capPerOrder" label={t('capPerOrder')} />
        </>
      ) : (
        <WonField control={control} name="value" label={t('amount')} />
      )}
      <DateTimeField control={control} name="startsAt" label={t('startsAt')} />
      <DateTimeField control={control} name="endsAt" label={t('endsAt')} />
      <TextField {...limit} name="maxUses" label={t('maxUses')} />
      <TextField {...limit} name="maxUsesPerSeller" label={t('maxUsesPerSeller')} />
      <PhotoField
        control={control}
        name="bannerKey"
        label={t('banner')}
        hint={t('bannerHint')}
        ratio={BANNER_RATIO}
        optional
      />
      <SwitchField control={control} name="active" label={t('active')} caption={t('activeHint')} />
    </FormScreen>
  );
}
