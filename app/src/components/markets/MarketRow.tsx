import type { Market } from '@danchu/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../shell/go';
import { colors, radius, space } from '../../theme';
import { Card } from '../Card';
import { Cover } from '../following/Cover';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OpeningAndSize, PhaseTag } from './MarketFacts';

export function MarketRow({ market, children }: { market: Market; children?: ReactNode }) {
  const go = useGo();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => go.to('Market', { marketId: market.id })} style={styles.row}>
        <Cover
          mediaKey={market.coverKey}
          rounded={radius.chip}
          buttonSize={14}
          style={styles.cover}
        />
        <View style={styles.words}>
          <PhaseTag market={market} />
          <Text variant="strong" numberOfLines={1}>
            {market.title}
          </Text>
          <OpeningAndSize market={market} />
        </View>
        <ChevronRight size={18} color={colors.strongLine} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: 68, height: 68, marginRight: space.md },
  words: { flex: 1 },
});
