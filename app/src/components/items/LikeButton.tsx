import type { Item } from '@danchu/domain';
import Heart from 'lucide-react-native/icons/heart';
import type { StyleProp, ViewStyle } from 'react-native';
import { useText } from '../../i18n';
import { tileText } from '../../i18n/text/tiles';
import { colors } from '../../theme';
import { IconButton } from '../IconButton';
import { useLike } from './useLike';

interface Props {
  item: Item;
  variant: 'outlined' | 'onTile';
  style?: StyleProp<ViewStyle>;
}

export function LikeButton({ item, ...look }: Props) {
  const t = useText(tileText);
  const { isLiked, toggle } = useLike(item);
  return (
    <IconButton
      {...look}
      selected={isLiked}
      icon={Heart}
      label={t('like')}
      filled={isLiked}
      color={isLiked ? colors.danger : colors.text}
      onPress={toggle}
    />
  );
}
