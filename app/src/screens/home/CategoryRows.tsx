import type { Item } from '@danchu/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ItemShelf } from '../../components/items/ItemShelf';
import { TileSkeletons } from '../../components/items/TileBlock';
import { ReadView } from '../../components/ReadView';
import { Section } from '../../components/Section';
import { useShownItems } from '../../components/sellers/useShownItems';
import { categoryText, commonText, useText } from '../../i18n';
import { homeText } from '../../i18n/text/home';
import { useGo } from '../../shell/go';
import { useCategoryRows } from './useCategoryRows';

interface Props {
  /** Follows the first row, so that a newcomer sees goods before anything is asked of them. */
  afterFirst: ReactNode;
  isFirstRowOnly: boolean;
  /** Home then already shows a failed state, and a second one would repeat it. */
  hasFeedFailed: boolean;
}

export function CategoryRows({ afterFirst, isFirstRowOnly, hasFeedFailed }: Props) {
  const read = useCategoryRows();
  if (read.status === 'failed' && hasFeedFailed) return null;

  return (
    <ReadView read={read} skeleton={<TileSkeletons />}>
      {(rows) => {
        const [first = <NoItems />, ...others] = rows.flatMap((items, index) =>
          items.length > 0 ? <CategoryRow key={index} items={items} /> : [],
        );
        return (
          <>
            {first}
            {!isFirstRowOnly && afterFirst}
            {!isFirstRowOnly && others}
          </>
        );
      }}
    </ReadView>
  );
}

function CategoryRow({ items }: { items: Item[] }) {
  const t = useText(homeText);
  const common = useText(commonText);
  const categoryName = useText(categoryText);
  const go = useGo();
  const shown = useShownItems(items);
  const category = shown[0]?.category;
  if (!category) return null;

  const seeAll = { label: common('seeAll'), onPress: () => go.to('Search', { category }) };
  return (
    <Section large title={categoryName(category)} caption={t(`about.${category}`)} action={seeAll}>
      <ItemShelf items={shown} />
    </Section>
  );
}

function NoItems() {
  const t = useText(homeText);
  const go = useGo();
  return (
    <EmptyState
      title={t('noItems')}
      body={t('noItemsBody')}
      action={{ label: t('sellFirst'), onPress: () => go.to('Sell') }}
    />
  );
}
