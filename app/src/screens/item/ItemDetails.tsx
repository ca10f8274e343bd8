import type { Item } from '@danchu/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FollowButton } from '../../components/following/FollowButton';
import { MarketLink } from '../../components/markets/MarketLink';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Section } from '../../components/Section';
import { SellerCard } from '../../components/sellers/SellerCard';
import { useSeller } from '../../components/sellers/useSeller';
import { Text } from '../../components/Text';
import { EvidenceSection } from '../../components/trust/EvidenceSection';
import { photoMarkText, useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { space, useIsWide } from '../../theme';
import { Facts } from './Facts';
import { Gallery } from './Gallery';
import { HiddenNotice } from './HiddenNotice';
import { Measurements } from './Measurements';
import { Story } from './Story';
import { Summary } from './Summary';

export function ItemDetails({ item }: { item: Item }) {
  const t = useText(itemText);
  const markName = useText(photoMarkText);
  const isWide = useIsWide();
  const seller = useSeller(item.sellerId);
  const [viewed, setViewed] = useState<number | null>(null);

  const openPhoto = (key: string) => setViewed(item.photoKeys.indexOf(key));
  const captionOf = (key: string) => {
    const marked = item.evidence.markedPhotos.find((photo) => photo.key === key);
    return marked && markName(marked.mark);
  };

  return (
    <View style={isWide && styles.columns}>
      <Gallery item={item} captionOf={captionOf} onOpen={openPhoto} />
      <View style={[styles.details, isWide ? styles.beside : styles.below]}>
        <HiddenNotice item={item} />
        <Summary item={item} />
        <Facts item={item} />
        <SellerCard sellerId={item.sellerId} action={<FollowButton influencer={seller} inline />} />
        <MarketLink item={item} />
        <Story item={item} onOpen={openPhoto} />
        {item.description !== '' && (
          <Section title={t('description')}>
            <Text selectable>{item.description}</Text>
          </Section>
        )}
        <Measurements evidence={item.evidence} />
        <EvidenceSection item={item} />
      </View>
      <PhotoViewer
        photoKeys={item.photoKeys}
        index={viewed}
        captionOf={captionOf}
        onClose={() => setViewed(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xxl, paddingHorizontal: space.gutter },
  details: { gap: space.xl },
  beside: { flex: 1, paddingTop: space.md },
  below: { paddingHorizontal: space.gutter, paddingTop: space.gutter },
});
