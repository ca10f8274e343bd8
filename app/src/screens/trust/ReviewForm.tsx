import { MAX_REVIEW_LENGTH, trustActions, type Fields, type Purchase } from '@danchu/domain';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { call, refresh } from '../../api';
import { sellerById } from '../../api/queries/trust';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Field } from '../../components/forms/Field';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { useField } from '../../components/forms/useField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { ItemRow } from '../../components/items/ItemRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { ReviewRules } from '../../components/trust/ReviewRules';
import { RATINGS, Star } from '../../components/trust/Stars';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { size, space } from '../../theme';

interface InForm {
  control: Control<Fields<'wardrobes', 'writeReview'>>;
}

function RatingField({ control }: InForm) {
  const t = useText(reviewText);
  const { value, onChange, frameRef, error } = useField({ control, name: 'rating' });
  return (
    <Field ref={frameRef} label={t('rating')} error={error}>
      <View role="radiogroup" aria-label={t('rating')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('stars', { count: rating })}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <Star isLit={rating <= Number(value)} size={34} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

function AsDescribedField({ control }: InForm) {
  const t = useText(reviewText);
  const { value, onChange, frameRef, error } = useField({ control, name: 'asDescribed' });
  return (
    <Field ref={frameRef} label={t('question')} error={error}>
      <View role="radiogroup" aria-label={t('question')}>
        <ChipRow wrap>
          <Chip
            role="radio"
            label={t('asDescribed')}
            selected={value === true}
            onPress={() => onChange(true)}
          />
          <Chip
            role="radio"
            label={t('notAsDescribed')}
            selected={value === false}
            onPress={() => onChange(false)}
          />
        </ChipRow>
      </View>
    </Field>
  );
}

export function ReviewForm({ order, onPosted }: { order: Purchase; onPosted: () => void }) {
  const t = useText(reviewText);
  const form = useSchemaForm({
    schema: trustActions.writeReview.input,
    defaultValues: { orderId: order.id, text: '' },
    async onSubmit(typed) {
      await call('wardrobes', 'writeReview', typed);
      showToast(t('posted'));
      onPosted();
      void refresh('reviews', sellerById(order.sellerId));
    },
  });

  return (
    <>
      <ItemRow listing={order.listing} />
      <RatingField control={form.control} />
      <AsDescribedField control={form.control} />
      <TextField
        control={form.control}
        name="text"
        label={t('text')}
        placeholder={t('textPlaceholder')}
        optional
        multiline
        countTo={MAX_REVIEW_LENGTH}
      />
      <ErrorMessage error={form.error} />
      <Button label={t('post')} busy={form.isSubmitting} onPress={form.submit} />
      <View style={styles.rules}>
        <Text variant="control" heading={2}>
          {t('rules')}
        </Text>
        <ReviewRules variant="caption" />
      </View>
      <LeaveGuard form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginLeft: -space.xs },
  star: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  rules: { gap: space.sm },
});
