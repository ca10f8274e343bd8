import type { Promotion } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { benefitText } from '../../i18n/text/benefits';
import { useGo } from '../../shell/go';
import { radius, space, useIsWide } from '../../theme';
import { Carousel } from '../Carousel';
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
  const go = useGo();
  const frame = useBannerFrame();
  const perPage = useIsWide() ? 2 : 1;
  const pages = inPagesOf(perPage, useRunningPromotions());
  if (pages.length === 0) return null;

  return (
    <View role="group" aria-label={t('promotions')}>
      <Carousel
        items={pages}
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
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: space.md },
  banner: { flex: 1, overflow: 'hidden', borderRadius: radius.cover },
});
