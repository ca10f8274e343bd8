import { CATEGORIES, CONDITIONS, MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@danchu/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { BrandField, SizeField } from '../../../components/forms/SuggestFields';
import { TextField } from '../../../components/forms/TextField';
import { categoryText, conditionText, useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import { SuggestedShots } from './SuggestedShots';
import type { SectionProps } from './values';

export function PieceSection({ control }: SectionProps) {
  const t = useText(sellText);
  const categoryName = useText(categoryText);
  const conditionName = useText(conditionText);
  const condition = useWatch({ control, name: 'condition' });

  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={CATEGORIES}
        labelOf={categoryName}
      />
      <SuggestedShots control={control} />
      <TextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titleExample')}
        countTo={MAX_TITLE_LENGTH}
      />
      <BrandField
        control={control}
        name="brand"
        label={t('brand')}
        placeholder={t('brandExample')}
      />
      <SizeField control={control} name="size" label={t('size')} placeholder={t('sizeExample')} />
      <ChoiceField
        control={control}
        name="condition"
        label={t('condition')}
        hint={condition && t(`condition.${condition}`)}
        options={CONDITIONS}
        labelOf={conditionName}
      />
      <DescriptionField control={control} />
    </>
  );
}

export function DescriptionField({ control }: SectionProps) {
  const t = useText(sellText);
  return (
    <TextField
      control={control}
      name="description"
      label={t('description')}
      placeholder={t('descriptionExample')}
      countTo={MAX_DESCRIPTION_LENGTH}
      multiline
      optional
    />
  );
}
