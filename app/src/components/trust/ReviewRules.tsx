import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { BulletList } from '../BulletList';
import type { TextProps } from '../Text';

const RULES = ['who', 'shown', 'seller', 'hidden'] as const;

export function ReviewRules({ variant }: Pick<TextProps, 'variant'>) {
  const t = useText(reviewText);
  return <BulletList lines={RULES.map((rule) => t(`rule.${rule}`))} variant={variant} />;
}
