import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useText } from '../i18n';
import { shellText } from '../i18n/text/shell';
import { colors, radius, size, space } from '../theme';
import { useTabLinks } from './useTabLinks';

export function TabBar({ current }: { current: string | undefined }) {
  const t = useText(shellText);
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.bar, { paddingBottom: bottom }]}>
      {useTabLinks(current).map(({ name, label, Icon, count, isCurrent, linkProps }) => (
        <Touchable key={name} {...linkProps} style={styles.tab}>
          <View style={[styles.icon, isCurrent && styles.current]}>
            <Icon
              size={size.icon}
              strokeWidth={isCurrent ? 2.2 : 1.7}
              color={isCurrent ? colors.text : colors.textMuted}
            />
            <CountBadge count={count} style={styles.count} />
          </View>
          <Text
            variant="label"
            tone={isCurrent ? 'main' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.amberTint },
  count: { position: 'absolute', top: -2, left: 26 + space.xs },
});
