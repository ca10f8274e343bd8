import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: Info, ink: colors.textSoft, fill: colors.inset },
  warning: { icon: TriangleAlert, ink: colors.text, fill: colors.inset },
  success: { icon: CircleCheck, ink: colors.success, fill: colors.successTint },
  danger: { icon: CircleAlert, ink: colors.danger, fill: colors.dangerTint },
  amber: { icon: Info, ink: colors.text, fill: colors.amberTint },
};

interface Props {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A note within the page. Screen readers hear a `danger` one as it appears. */
export function StatusMessage({
  tone = 'info',
  icon,
  title,
  message,
  action,
  children,
  style,
}: Props) {
  const { ink, fill } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? (message ?? title) : undefined);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: fill }, style]}
    >
      <View style={styles.icon}>
        <Icon size={18} color={ink} />
      </View>
      <View style={styles.words}>
        {title ? (
          <Text variant="control" style={{ color: ink }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" style={{ color: ink }}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && <Button variant="secondary" small {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
  },
  icon: { paddingTop: 1 },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
