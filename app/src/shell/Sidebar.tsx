import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useText } from '../i18n';
import { shellText } from '../i18n/text/shell';
import { colors, layout, radius, size, space } from '../theme';
import { useTabLinks } from './useTabLinks';

export function Sidebar({ current }: { current: string | undefined }) {
  const t = useText(shellText);
  const { top, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: Math.max(left, space.md) };
  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.sidebar, insets]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      {useTabLinks(current).map(({ name, label, Icon, count, isCurrent, linkProps }) => (
        <Touchable key={name} {...linkProps} style={[styles.link, isCurrent && styles.current]}>
          <Icon
            size={size.icon}
            strokeWidth={isCurrent ? 2.2 : 1.7}
            color={isCurrent ? colors.text : colors.textSoft}
          />
          <Text
            variant={isCurrent ? 'strong' : 'body'}
            tone={isCurrent ? 'main' : 'soft'}
            style={styles.label}
          >
            {label}
          </Text>
          <CountBadge count={count} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: layout.sidebar,
    gap: space.xs,
    paddingRight: space.md,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  logo: { paddingHorizontal: space.md, paddingVertical: space.xl },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.amberTint },
  label: { flex: 1 },
});
