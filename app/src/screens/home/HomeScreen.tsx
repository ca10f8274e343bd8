import type { Item } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import { useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArrivals } from '../../components/following/feed/useArrivals';
import { useFeed } from '../../components/following/feed/useFeed';
import { NewItemsPill } from '../../components/following/NewItemsPill';
import { NotificationBell } from '../../components/following/NotificationBell';
import { Suggestions } from '../../components/following/Suggestions';
import { IconButton } from '../../components/IconButton';
import { ItemGrid } from '../../components/items/ItemGrid';
import { ItemTile } from '../../components/items/ItemTile';
import { TileBlock, useTileColumns } from '../../components/items/TileBlock';
import { Logo } from '../../components/Logo';
import { HomeMarkets } from '../../components/markets/HomeMarkets';
import { BannerCarousel } from '../../components/promotions/BannerCarousel';
import type { ListHandle } from '../../components/RecycledList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useShownItems } from '../../components/sellers/useShownItems';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/text/home';
import { useGo } from '../../shell/go';
import { space, useIsWide } from '../../theme';
import { CategoryRows } from './CategoryRows';

const NO_ITEMS: Item[] = [];

/** The feed has no end, so only its first rows come before the categories. */
const LEADING_ROWS = 2;

export function HomeScreen() {
  const t = useText(homeText);
  const go = useGo();
  const list = useRef<ListHandle<Item>>(null);
  const sections = useRef<View>(null);
  const feedStart = useRef<View>(null);

  const { pages: feed, areWaiting, reveal, onScroll } = useArrivals(useFeed());
  const shown = useShownItems(feed.data ?? NO_ITEMS);
  const leadingCount = LEADING_ROWS * useTileColumns();
  // The sections below the first screenful are added by a background render.
  const isInitialRender = useDeferredValue(false, true);
  const rest = useMemo(
    () => (isInitialRender ? NO_ITEMS : shown.slice(leadingCount)),
    [isInitialRender, shown, leadingCount],
  );

  const showArrivals = () => {
    reveal();
    if (!sections.current) return;
    feedStart.current?.measureLayout(sections.current, (_left, offset) =>
      list.current?.scrollToOffset({ offset }),
    );
  };

  const header = (
    <View ref={sections} collapsable={false} style={styles.sections}>
      <BannerCarousel />
      <HomeMarkets />
      {shown.length > 0 && (
        <View ref={feedStart} collapsable={false} role="region" aria-label={t('feed')}>
          <Section large title={t('feed')}>
            <TileBlock>
              {shown.slice(0, leadingCount).map((item) => (
                <ItemTile key={item.id} item={item} />
              ))}
            </TileBlock>
          </Section>
        </View>
      )}
      <CategoryRows
        isFirstRowOnly={isInitialRender}
        hasFeedFailed={feed.status === 'failed'}
        afterFirst={feed.status === 'ready' && shown.length === 0 && <Suggestions />}
      />
      {rest.length > 0 && <Section large title={t('moreFeed')} />}
    </View>
  );
  const actions = (
    <>
      <IconButton icon={Gift} label={t('events')} onPress={() => go.to('Events')} />
      <NotificationBell />
    </>
  );

  return (
    <Screen
      title={t('home')}
      heading={useIsWide() ? undefined : <Logo />}
      actions={actions}
      scroll={false}
    >
      <ItemGrid
        ref={list}
        pages={feed.status === 'ready' ? { ...feed, data: rest } : feed}
        onScroll={onScroll}
        header={header}
        empty={null}
      />
      <NewItemsPill shown={areWaiting} onPress={showArrivals} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.xxl, paddingTop: space.xs } });
