import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../theme';
import { Text } from './Text';

const LARGEST = 99;

export const badgeFigure = (count: number): string =>
  count > LARGEST ? `${LARGEST}+` : String(count);

/** How many things wait. It draws nothing for none. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" tone="inverse" maxFontSizeMultiplier={1.3}>
        {badgeFigure(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
