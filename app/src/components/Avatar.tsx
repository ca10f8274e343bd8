import type { User } from '@danchu/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../theme';
import { Photo } from './Photo';
import { Text } from './Text';

interface Props {
  user: Pick<User, 'nickname' | 'avatarKey'> | null | undefined;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A member's photo, or their initial. Screen readers skip it, since the name is always beside it. */
export function Avatar({ user, size = 44, style }: Props) {
  const disc = [{ width: size, height: size }, style];
  if (user?.avatarKey)
    return <Photo mediaKey={user.avatarKey} rounded={radius.pill} style={disc} />;

  const [initial] = user?.nickname.toUpperCase() ?? '';
  return (
    <View aria-hidden style={[styles.initial, disc]}>
      <Text
        variant="heading"
        tone="soft"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  initial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.amberTint,
  },
});
