import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { RowLabel } from './RowLabel';
import type { SwitchProps } from './Toggle';
import { Touchable } from './Touchable';

interface Props extends SwitchProps {
  /** One of several, of which only one can be chosen. */
  radio?: boolean;
}

export function Checkbox({ label, caption, value, onChange, disabled, radio }: Props) {
  return (
    <Touchable
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(radio || !value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={[styles.box, radio && styles.round, value && styles.checked]}>
        {value && <Check size={size.smallIcon} strokeWidth={3} color={colors.textInverse} />}
      </View>
      <RowLabel label={label} caption={caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, minHeight: size.touch, paddingVertical: 10 },
  disabled: { opacity: 0.45 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.strongLine,
    borderRadius: 7,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radius.pill },
  checked: { borderColor: colors.text, backgroundColor: colors.text },
});
