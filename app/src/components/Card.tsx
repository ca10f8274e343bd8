import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../theme';

interface Props extends ViewProps {
  /** Sunk into the page. Muted text is too faint on it. */
  inset?: boolean;
  /** For `ListRow`s, which bring their own height. */
  rows?: boolean;
}

export function Card({ inset, rows, style, ...rest }: Props) {
  return (
    <View {...rest} style={[styles.card, inset && styles.inset, rows && styles.rows, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  inset: { borderColor: colors.inset, backgroundColor: colors.inset },
  rows: { gap: 0, paddingVertical: space.xs },
});
