import { View } from 'react-native';
import { commonText, useText } from '../i18n';
import { BrassButton } from './Logo';

export function VerifiedBadge({ size = 16 }: { size?: number }) {
  const t = useText(commonText);
  return (
    <View accessible role="img" aria-label={t('verified')}>
      <BrassButton size={size} />
    </View>
  );
}
