import type { Item, SearchSort } from '@danchu/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '../../api';
import type { RailFilters } from '../../api/queries/wardrobes';
import { Chip, ChipRow } from '../../components/Chip';
import { SortChoice } from '../../components/items/SortChoice';
import { categoryText, useText } from '../../i18n';
import { tileText } from '../../i18n/text/tiles';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { space } from '../../theme';
import { choicesAmong } from './choices';
import { SizeSheet } from './SizeSheet';

interface Props {
  rail: Pages<Item>;
  filters: RailFilters;
  onChange: (filters: RailFilters) => void;
}

export function RailChips({ rail: { data: pieces = [], hasMore }, filters, onChange }: Props) {
  const t = useText(wardrobeText);
  const categoryName = useText(categoryText);
  const getTileText = useText(tileText);
  const [asksSort, setAsksSort] = useState(false);
  const [asksSize, setAsksSize] = useState(false);
  const { categories, sizeKeys } = choicesAmong(pieces, hasMore, filters);
  const change = (part: Partial<RailFilters>) => onChange({ ...filters, ...part });
  if (pieces.length < 2 && !filters.category && !filters.sizeKey) return null;

  const sortName = getTileText(`sort.${filters.sort}`);
  function sortBy(sort: SearchSort) {
    change({ sort });
    setAsksSort(false);
  }

  return (
    <View style={styles.chips}>
      <ChipRow>
        <Chip
          icon={ArrowUpDown}
          label={sortName}
          aria-label={`${getTileText('sort')}: ${sortName}`}
          selected={asksSort}
          onPress={() => setAsksSort(!asksSort)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            label={categoryName(category)}
            selected={category === filters.category}
            onPress={() => change({ category: category === filters.category ? null : category })}
          />
        ))}
        {sizeKeys.map((sizeKey) => (
          <Chip
            key={sizeKey}
            label={sizeKey.toUpperCase()}
            aria-label={t('sizeName', { size: sizeKey.toUpperCase() })}
            selected={sizeKey === filters.sizeKey}
            onPress={() => change({ sizeKey: sizeKey === filters.sizeKey ? null : sizeKey })}
          />
        ))}
        {hasMore && (
          <Chip
            label={t('otherSize')}
            trailingIcon={ChevronDown}
            onPress={() => setAsksSize(true)}
          />
        )}
      </ChipRow>
      {asksSort && <SortChoice value={filters.sort} onChange={sortBy} />}
      <SizeSheet
        open={asksSize}
        onClose={() => setAsksSize(false)}
        onChoose={(sizeKey) => change({ sizeKey })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -space.xs } });
