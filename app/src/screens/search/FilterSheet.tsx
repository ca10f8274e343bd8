import { CATEGORIES, CONDITIONS, searchSchema } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { BrandField, SizeField } from '../../components/forms/SuggestFields';
import { SwitchField } from '../../components/forms/SwitchField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { WonField } from '../../components/forms/WonField';
import { Sheet } from '../../components/Sheet';
import { categoryText, commonText, conditionText, useFormat, useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import { space } from '../../theme';
import { filtersOf, NO_FILTERS, type Filters } from './params';

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: Props) {
  const t = useText(searchText);
  const common = useText(commonText);
  const categoryName = useText(categoryText);
  const conditionName = useText(conditionText);
  const format = useFormat();
  const typedPrice = (won: number | null) => (won === null ? '' : format.number(won));
  const { control, reset, submit, isDirty } = useSchemaForm({
    schema: searchSchema,
    defaultValues: {
      ...filters,
      minPrice: typedPrice(filters.minPrice),
      maxPrice: typedPrice(filters.maxPrice),
    },
    onSubmit: (_typed, checked) => {
      onApply(filtersOf(checked));
      onClose();
    },
  });

  const footer = (
    <View style={styles.buttons}>
      <Button variant="secondary" label={t('reset')} onPress={() => reset(NO_FILTERS)} />
      <Button label={t('apply')} onPress={submit} style={styles.applyButton} />
    </View>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('filters', { count: 0 })}
      footer={footer}
      dismissible={!isDirty}
    >
      <SwitchField
        control={control}
        name="availableOnly"
        label={t('availableOnly')}
        caption={t('availableOnlyCaption')}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        noneLabel={common('all')}
        options={CATEGORIES}
        labelOf={categoryName}
      />
      <View style={styles.prices}>
        <WonField control={control} name="minPrice" label={t('minPrice')} style={styles.price} />
        <WonField control={control} name="maxPrice" label={t('maxPrice')} style={styles.price} />
      </View>
      <BrandField control={control} name="brand" label={t('brand')} />
      <SizeField control={control} name="size" label={t('size')} />
      <ChoiceField
        control={control}
        name="condition"
        label={t('condition')}
        noneLabel={common('all')}
        options={CONDITIONS}
        labelOf={conditionName}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  applyButton: { flex: 1 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // The basis fits an eight-digit price with its unit. On a narrower screen the fields stack.
  price: { flexGrow: 1, flexBasis: 150 },
});
