import type { Evidence, Item } from '@danchu/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { eraText, photoMarkText, useFormat, useText } from '../../i18n';
import { evidenceText } from '../../i18n/text/evidence';
import { colors, space } from '../../theme';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { PhotoStrip } from '../PhotoStrip';
import { Section } from '../Section';
import { Signal, SIGNAL_ICON_SIZE } from '../sellers/Signal';

const ICON = { size: SIGNAL_ICON_SIZE, strokeWidth: 1.8, color: colors.textSoft };

function MarkedPhotos({ evidence }: { evidence: Evidence }) {
  const markName = useText(photoMarkText);
  // A worn photo shows the fit, and proves nothing.
  const proofs = evidence.markedPhotos.filter(({ mark }) => mark !== 'worn');
  const captions = new Map(proofs.map(({ key, mark }) => [key, markName(mark)]));
  return <PhotoStrip photoKeys={[...captions.keys()]} captionOf={(key) => captions.get(key)} />;
}

function Provenance({ evidence }: { evidence: Evidence }) {
  const t = useText(evidenceText);
  const eraName = useText(eraText);
  const { boughtFrom, boughtYear, purchaseCountry, era, soldOutInShops } = evidence;
  const given = [
    { label: t('boughtFrom'), value: boughtFrom },
    { label: t('purchaseCountry'), value: purchaseCountry },
    { label: t('boughtYear'), value: boughtYear && t('year', { year: boughtYear }) },
    { label: t('era'), value: era && eraName(era) },
    { label: t('availability'), value: soldOutInShops && t('soldOutInShops') },
  ].filter(({ value }) => value);
  if (given.length === 0) return null;
  return (
    <View style={styles.facts}>
      {given.map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </View>
  );
}

/** What the seller says about a piece, and what happens if it is untrue. */
export function EvidenceSection({ item: { evidence, pledgedAt } }: { item: Item }) {
  const t = useText(evidenceText);
  const date = useFormat().date(pledgedAt);
  return (
    <Section title={t('title')} caption={t('caption')}>
      <MarkedPhotos evidence={evidence} />
      <Provenance evidence={evidence} />
      <Card inset>
        <Signal
          icon={<Handshake {...ICON} />}
          title={t('pledge')}
          body={t('pledgeBody', { date })}
        />
        <Signal icon={<Undo2 {...ICON} />} title={t('ifFake')} body={t('ifFakeBody')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm, marginVertical: space.xs },
});
