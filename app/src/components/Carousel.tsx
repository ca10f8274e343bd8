import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonText, useText } from '../i18n';
import { colors, radius, size, space } from '../theme';
import { IconButton } from './IconButton';
import { Pager } from './Pager';
import { Text } from './Text';

interface Props<T> {
  items: readonly T[];
  /** A page; give it `flex: 1`. */
  renderItem: (item: T, index: number) => ReactNode;
  /** Width over height. Without it, size the carousel with `style`. */
  ratio?: number;
  /** To choose the page from outside. */
  index?: number;
  onChange?: (index: number) => void;
  /** On in a browser, where a mouse cannot swipe. */
  arrows?: boolean;
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Carousel<T>({
  items,
  renderItem,
  ratio,
  index: chosen,
  onChange,
  arrows = Platform.OS === 'web',
  locked,
  style,
}: Props<T>) {
  const t = useText(commonText);
  const [own, setOwn] = useState(0);
  const last = items.length - 1;
  const index = Math.max(0, Math.min(chosen ?? own, last));
  const show = (next: number) => {
    setOwn(next);
    onChange?.(next);
  };
  // Only the neighbours are drawn, so that ten full-size photos are not fetched at once.
  const pages = items.map(
    (item, position) => Math.abs(position - index) <= 1 && renderItem(item, position),
  );

  return (
    <View style={[styles.frame, { aspectRatio: ratio }, style]}>
      <Pager pages={pages} index={index} onChange={show} locked={locked} />
      {arrows && index > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={t('previous')}
          variant="onPhoto"
          onPress={() => show(index - 1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {arrows && index < last && (
        <IconButton
          icon={ChevronRight}
          label={t('next')}
          variant="onPhoto"
          onPress={() => show(index + 1)}
          style={[styles.arrow, styles.next]}
        />
      )}
      {last > 0 && (
        <View style={styles.position}>
          <Text variant="label" tone="inverse">{`${index + 1} / ${items.length}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  arrow: { position: 'absolute', top: '50%', marginTop: -size.touch / 2 },
  previous: { left: space.xs },
  next: { right: space.xs },
  position: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
