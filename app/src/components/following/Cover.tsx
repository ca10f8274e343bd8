import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { brass, colors, space } from '../../theme';
import { BrassButton } from '../Logo';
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
        <View style={[styles.placket, { paddingHorizontal: buttonSize * 0.6 }]}>
          <BrassButton size={buttonSize} />
          <BrassButton size={buttonSize} />
        </View>
      )}
      {children}
    </Photo>
  );
}

const styles = StyleSheet.create({
  cloth: { backgroundColor: colors.amberTint },
  placket: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    right: '14%',
    justifyContent: 'space-evenly',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: brass.shade,
  },
});
