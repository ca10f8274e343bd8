import { foldText } from '@danchu/domain';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Text } from '../../components/Text';
import { keptOnDevice, useKept } from '../../device/kept';
import { useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import { space } from '../../theme';

const MAX_RECENT = 10;
const RECENT = keptOnDevice('recentSearches', v.array(v.string()));

export function useRememberSearch() {
  const [recent, keep] = useKept(RECENT);
  return useCallback(
    (text: string) => {
      const folded = foldText(text);
      const others = (recent ?? []).filter((earlier) => foldText(earlier) !== folded);
      if (folded !== '') keep([text.trim(), ...others].slice(0, MAX_RECENT));
    },
    [recent, keep],
  );
}

export function RecentSearches({ onChoose }: { onChoose: (text: string) => void }) {
  const t = useText(searchText);
  const [recent, keep] = useKept(RECENT);
  if (!recent) return null;
  return (
    <View>
      <View style={styles.head}>
        <Text variant="control" heading={2}>
          {t('recent')}
        </Text>
        <Button variant="quiet" small label={t('clearRecent')} onPress={() => keep(null)} />
      </View>
      <ChipRow>
        {recent.map((text) => (
          <Chip key={text} icon={Clock} label={text} onPress={() => onChoose(text)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.lg,
  },
});
