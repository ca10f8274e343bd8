import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { floatingShadow, space } from '../../theme';
import { Button } from '../Button';

/** Floats over the top of its parent. The live region has to exist before the pill does. */
export function NewItemsPill({ shown, onPress }: { shown: boolean; onPress: () => void }) {
  const t = useText(followingText);
  return (
    <View aria-live="polite" style={styles.place}>
      {shown && (
        <Button
          small
          variant="dark"
          icon={ArrowUp}
          label={t('newItems')}
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  pill: { boxShadow: floatingShadow },
});
