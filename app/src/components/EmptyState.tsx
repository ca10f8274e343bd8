import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { BrassButton } from './Logo';
import { Text } from './Text';

interface Props {
  icon?: LucideIcon;
  title: string;
  /** Why there is nothing. */
  body?: string;
  /** The next step. */
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, body, action, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.patch}>
        <View style={styles.stitching}>
          {Icon ? (
            <Icon size={28} strokeWidth={1.6} color={colors.textSoft} />
          ) : (
            <BrassButton size={36} />
          )}
        </View>
      </View>
      <Text variant="heading" heading={2} center textBreakStrategy="balanced">
        {title}
      </Text>
      {body ? (
        <Text tone="soft" center textBreakStrategy="balanced">
          {body}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: space.gutter,
    paddingVertical: space.huge,
  },
  patch: {
    marginBottom: space.md,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  stitching: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongLine,
    borderRadius: radius.pill,
  },
  action: { marginTop: space.lg },
});
