import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { commonText, useText } from '../i18n';
import { brass, space } from '../theme';
import { Text } from './Text';

const HOLES = [
  [19, 19],
  [29, 19],
  [19, 29],
  [29, 29],
];

/** The four-hole brass button. */
export function BrassButton({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={24} fill={brass.shade} />
      <Circle cx={23.6} cy={23.3} r={22.6} fill={brass.body} />
      <Circle cx={24.5} cy={24.8} r={16} fill={brass.shine} />
      <Circle cx={24} cy={24} r={15} fill={brass.body} stroke={brass.shade} strokeWidth={1.8} />
      <Path
        d="M5.6 17.3A19.6 19.6 0 0 1 17.3 5.6"
        fill="none"
        stroke={brass.shine}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {HOLES.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={2.9} fill={brass.hole} />
      ))}
    </Svg>
  );
}

/** The button beside the wordmark. `size` is the button's. */
export function Logo({ size = 28 }: { size?: number }) {
  const t = useText(commonText);
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      <BrassButton size={size} />
      <Text
        variant="figure"
        allowFontScaling={false}
        style={{ fontSize: size * 0.9, lineHeight: size * 1.2 }}
      >
        danchu
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
