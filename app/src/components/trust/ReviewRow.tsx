import type { Review } from '@danchu/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { reportText } from '../../i18n/text/reports';
import { reviewText } from '../../i18n/text/reviews';
import { sellerText } from '../../i18n/text/sellers';
import { useMemberAction, useMyId } from '../../session';
import { colors, radius, size, space } from '../../theme';
import { StatusMessage } from '../StatusMessage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AnswerButton } from './AnswerButton';
import { ReportSheet } from './ReportSheet';
import { Stars } from './Stars';

function ReportFlag({ reviewId }: { reviewId: string }) {
  const t = useText(reportText);
  const [isOpen, setIsOpen] = useState(false);
  const open = useMemberAction(() => setIsOpen(true));
  return (
    <>
      <Touchable aria-label={t('report.review')} onPress={() => open()} style={styles.flag}>
        <Flag size={size.smallIcon} color={colors.strongLine} />
      </Touchable>
      <ReportSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        subject="review"
        subjectId={reviewId}
      />
    </>
  );
}

export function ReviewRow({ review }: { review: Review }) {
  const t = useText(reviewText);
  const seller = useText(sellerText);
  const date = useFormat().date(review.createdAt);
  const myId = useMyId();
  const isAboutMe = myId === review.sellerId;
  const isOwnReview = myId !== null && myId === review.buyerId;
  const { id, listed, answer, hiddenReason } = review;

  // Lists recycle rows, so the parts that hold a form are keyed by the review.
  return (
    <View role="article" style={styles.review}>
      <View style={styles.head}>
        <Stars rating={review.rating} />
        <Text
          variant="captionStrong"
          tone={review.asDescribed ? 'soft' : 'danger'}
          style={styles.verdict}
        >
          {t(review.asDescribed ? 'asDescribed' : 'notAsDescribed')}
        </Text>
        {listed && !isOwnReview && <ReportFlag key={id} reviewId={id} />}
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
      <View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {review.itemTitle}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >{`${review.buyerNickname ?? seller('left')} · ${date}`}</Text>
      </View>
      {answer?.text ? (
        <View style={styles.answer}>
          <Text variant="captionStrong">{t('sellersAnswer')}</Text>
          <Text tone="soft">{answer.text}</Text>
        </View>
      ) : null}
      {hiddenReason ? (
        <StatusMessage tone="warning" title={t('hidden')} message={hiddenReason} />
      ) : null}
      {isAboutMe && listed && !answer && <AnswerButton key={id} reviewId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: space.sm, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  verdict: { flex: 1 },
  flag: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -space.md,
  },
  answer: { gap: 2, padding: space.md, borderRadius: radius.field, backgroundColor: colors.inset },
});
