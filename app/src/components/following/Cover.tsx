import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, space } from '../../theme';
import { Photo } from '../Photo';

interface Props {
  mediaKey: string | null;
  rounded: number;
  /** Of the buttons that are sewn on where there is no photo. */
  buttonSize: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A wardrobe's cover photo, or a strip of cloth with a stitched placket. */
export function Cover({ mediaKey, rounded, buttonSize, style, children }: Props) {
  return (
    <Photo mediaKey={mediaKey} rounded={rounded} style={[styles.cloth, style]}>
      {!mediaKey && (
        <View style={[styles.placket, { paddingHorizontal: buttonSize / 2 }]}>
          <ShirtButton size={buttonSize} />
          <ShirtButton size={buttonSize} />
        </View>
      )}
      {children}
    </Photo>
  );
}

/** Pale, because the brass button means "verified". */
function ShirtButton({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle cx={12} cy={12} r={11.5} fill={colors.page} stroke={colors.shadow} />
      <Circle cx={12} cy={12} r={7.5} fill="none" stroke={colors.line} />
      <Path
        d="M9.7 9.7h.01m4.6 0h.01m0 4.6h.01m-4.6 0h.01"
        stroke={colors.strongLine}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  cloth: { backgroundColor: colors.amberTint },
  placket: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    right: '18%',
    justifyContent: 'space-evenly',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongLine,
  },
});
