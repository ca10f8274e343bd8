import { StyleSheet, View } from 'react-native';
import { useRead } from '../../api';
import { drawById } from '../../api/queries/draws';
import { DrawTag } from '../../components/draws/DrawTag';
import { Terms } from '../../components/promotions/Terms';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { eventText } from '../../i18n/text/events';
import { space, useIsWide } from '../../theme';
import { DrawFacts } from './DrawFacts';
import { Entry } from './Entry';
import { PrizePhotos } from './PrizePhotos';

const RULES = ['once', 'random', 'result', 'prize', 'operators'] as const;

export function DrawScreen({ drawId }: { drawId: string }) {
  const t = useText(eventText);
  const isWide = useIsWide();
  const read = useRead(drawById(drawId), { live: true, keep: true });
  const entry = read.data && <Entry key={drawId} draw={read.data} />;

  return (
    <Screen title={t('draw')} width={isWide ? 'content' : 'form'} footer={!isWide && entry}>
      <ReadView read={read}>
        {(draw) => (
          <View style={[styles.sections, isWide && styles.sideBySide]}>
            <PrizePhotos draw={draw} style={isWide && styles.half} />
            <View style={[styles.sections, isWide && styles.half]}>
              <View style={styles.close}>
                <DrawTag draw={draw} />
                <Text variant="section" heading={2}>
                  {draw.title}
                </Text>
                <Text tone="soft">{draw.prizeDescription}</Text>
              </View>
              <DrawFacts draw={draw} />
              {isWide && <View style={styles.close}>{entry}</View>}
              <Terms title={t('rules')} lines={RULES.map((rule) => t(`rule.${rule}`))} />
            </View>
          </View>
        )}
      </ReadView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  half: { flex: 1 },
  close: { gap: space.sm },
});
