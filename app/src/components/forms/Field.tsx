import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { colors, radius, size, space } from '../../theme';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface Labelled {
  label: string;
  hint?: string;
  optional?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends Labelled {
  error?: string;
  /** At the label's right, such as a count. */
  aside?: ReactNode;
  /** Under the error or hint. */
  below?: ReactNode;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, optional, error, aside, below, style, ref, children }: Props) {
  const t = useText(formText);
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      <View style={styles.head}>
        <Text variant="control" style={styles.label}>
          {label}
          {optional && <Text variant="caption" tone="muted">{`  ${t('optional')}`}</Text>}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      {below}
    </View>
  );
}

/** The box that a typed or chosen value sits in. */
export const box = StyleSheet.create({
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  locked: { borderColor: colors.inset, backgroundColor: colors.inset },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
});
