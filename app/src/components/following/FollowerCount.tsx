import type { User } from '@danchu/domain';
import { useFormat, useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { Text, type TextProps } from '../Text';
import { useFollowerCount } from './followState';

export function FollowerCount({ influencer, ...text }: { influencer: User } & TextProps) {
  const t = useText(followingText);
  const format = useFormat();
  const count = useFollowerCount(influencer);
  return (
    <Text variant="caption" tone="muted" {...text}>
      {t('followers', { count, figure: format.count(count) })}
    </Text>
  );
}
