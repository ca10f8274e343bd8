import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { colors } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { box } from './Field';

interface Props {
  label: string;
  chosen: string | undefined;
  icon: LucideIcon;
  invalid: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text box, and opens a sheet. */
export function PickerBox({ label, chosen, icon: Icon, invalid, disabled, onPress }: Props) {
  const t = useText(formText);
  const shown = chosen ?? t('choose');
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      disabled={disabled}
      onPress={onPress}
      style={[box.rest, invalid && box.invalid, disabled && box.locked]}
    >
      <Text tone={chosen ? 'main' : 'muted'} style={styles.chosen}>
        {shown}
      </Text>
      <Icon size={18} color={colors.textSoft} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ chosen: { flex: 1 } });
