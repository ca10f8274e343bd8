import type { Promotion } from '@danchu/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { benefitText } from '../../i18n/text/benefits';
import { useGo } from '../../shell/go';
import { radius, space, useIsWide } from '../../theme';
import { Carousel } from '../Carousel';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Banner, BANNER_RATIO, useBannerFrame } from './Banner';
import { useRunningPromotions } from './useRunningPromotions';

const inPagesOf = (perPage: number, promotions: Promotion[]) =>
  Array.from({ length: Math.ceil(promotions.length / perPage) }, (_, page) =>
    promotions.slice(page * perPage, (page + 1) * perPage),
  );

/** The running promotions: one at a time on a phone, two on a wide screen. Nothing when none runs. */
export function BannerCarousel() {
  const t = useText(benefitText);
  const common = useText(commonText);
  const go = useGo();
  const [index, setIndex] = useState(0);
  const frame = useBannerFrame();
  const perPage = useIsWide() ? 2 : 1;
  const pages = inPagesOf(perPage, useRunningPromotions());
  if (pages.length === 0) return null;

  return (
    <View role="group" aria-label={t('promotions')}>
      <Carousel
        items={pages}
        index={index}
        onChange={setIndex}
        arrows={false}
        style={[frame, { aspectRatio: BANNER_RATIO * perPage }]}
        renderItem={(page) => (
          <View style={styles.page}>
            {page.map((promotion) => (
              <Touchable
                key={promotion.id}
                onPress={() => go.to('Promotion', { promotionId: promotion.id })}
                style={styles.banner}
              >
                <Banner promotion={promotion} />
              </Touchable>
            ))}
          </View>
        )}
      />
      {/* A mouse cannot swipe. One arrow goes round, since one on the left would cover the words. */}
      {Platform.OS === 'web' && pages.length > 1 && (
        <IconButton
          icon={ChevronRight}
          label={common('next')}
          variant="onThumbnail"
          onPress={() => setIndex((index + 1) % pages.length)}
          style={styles.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: space.md },
  next: { position: 'absolute', top: space.xs, right: space.xs },
  banner: { flex: 1, overflow: 'hidden', borderRadius: radius.cover },
});
