import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { Button } from '../Button';
import { useDeferredCode } from '../useLateModule';

export function AnswerButton({ reviewId }: { reviewId: string }) {
  const t = useText(reviewText);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const deferred = useDeferredCode(isOpen, close);

  return (
    <>
      <Button
        label={t('answer')}
        variant="secondary"
        small
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {deferred && <deferred.AnswerForm reviewId={reviewId} open={isOpen} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
