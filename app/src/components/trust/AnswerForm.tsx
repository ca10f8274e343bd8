import { MAX_REVIEW_LENGTH, trustActions } from '@danchu/domain';
import { call, refresh } from '../../api';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import type { SheetProps } from '../Sheet';

interface Props extends Pick<SheetProps, 'open' | 'onClose'> {
  reviewId: string;
}

export function AnswerForm({ reviewId, ...sheet }: Props) {
  const t = useText(reviewText);
  const form = useSchemaForm({
    schema: trustActions.answerReview.input,
    defaultValues: { reviewId, text: '' },
    async onSubmit(typed) {
      await call('wardrobes', 'answerReview', typed);
      await refresh('reviews');
      sheet.onClose();
    },
  });

  return (
    <FormSheet {...sheet} title={t('answer')} form={form} submitLabel={t('postAnswer')}>
      <TextField
        control={form.control}
        name="text"
        label={t('answerText')}
        hint={t('answerHint')}
        multiline
        countTo={MAX_REVIEW_LENGTH}
      />
    </FormSheet>
  );
}
