import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, size, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  caption?: string;
  /** For the shelves of a browsing screen. */
  large?: boolean;
  /** A link at the title's right, such as "See all". */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, caption, large, action, children, style }: Props) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant={large ? 'section' : 'heading'} heading={2}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="control" tone="soft">
              {action.label}
            </Text>
            <ChevronRight size={size.smallIcon} color={colors.textSoft} />
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: size.touch,
    minHeight: size.touch,
    marginVertical: -space.sm,
  },
});
