import { usePages } from '../../api';
import { featuredMarkets } from '../../api/queries/markets';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { Section } from '../Section';
import { useShownItems } from '../sellers/useShownItems';
import { MarketPoster } from './MarketPoster';
import { MarketShelf } from './MarketShelf';
import { useUnfinished } from './useUnfinished';

/** Live markets, then coming ones. With none it draws nothing. */
export function HomeMarkets() {
  const t = useText(marketCardText);
  const pages = usePages(featuredMarkets, { live: true, keep: true });
  const markets = useShownItems(useUnfinished(pages.data));
  if (markets.length === 0) return null;
  return (
    <Section large title={t('markets')} caption={t('marketsCaption')}>
      <MarketShelf markets={markets} pages={pages} card={MarketPoster} />
    </Section>
  );
}
