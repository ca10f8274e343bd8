import { MAX_REVIEW_LENGTH, trustActions } from '@danchu/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { call, refresh } from '../../api';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { Button } from '../Button';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';

export function AnswerButton({ reviewId }: { reviewId: string }) {
  const t = useText(reviewText);
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm({
    schema: trustActions.answerReview.input,
    defaultValues: { reviewId, text: '' },
    async onSubmit(typed) {
      await call('wardrobes', 'answerReview', typed);
      await refresh('reviews');
      setIsOpen(false);
    },
  });

  return (
    <>
      <Button
        label={t('answer')}
        variant="secondary"
        small
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <FormSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('answer')}
        form={form}
        submitLabel={t('postAnswer')}
      >
        <TextField
          control={form.control}
          name="text"
          label={t('answerText')}
          hint={t('answerHint')}
          multiline
          countTo={MAX_REVIEW_LENGTH}
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
