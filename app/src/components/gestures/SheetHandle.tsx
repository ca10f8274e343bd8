import X from 'lucide-react-native/icons/x';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { colors, radius, space, useIsWide } from '../../theme';
import { IconButton } from '../IconButton';
import type { SheetProps } from '../Sheet';
import { MAX_BAR_TEXT_SCALE, Text } from '../Text';

/** The library takes its handle as a component, with no way to pass it props. */
export const SheetHandleContext = createContext<Pick<SheetProps, 'title' | 'onClose'> | null>(null);

/** The top of a sheet, by which it is dragged. */
export function SheetHandle() {
  const t = useText(commonText);
  const sheet = use(SheetHandleContext);
  const isWide = useIsWide();
  if (!sheet) return null;
  return (
    <View style={styles.handle}>
      {!isWide && <View style={styles.grip} />}
      <View style={styles.row}>
        <Text
          variant="heading"
          heading={2}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.title}
        >
          {sheet.title}
        </Text>
        <IconButton icon={X} label={t('close')} onPress={sheet.onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: space.sm },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
});
