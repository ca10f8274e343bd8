import { CATEGORIES } from '@danchu/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { categoryText, useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import { space } from '../../theme';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import type { Filters } from './params';
import { useAppliedFilters } from './useAppliedFilters';

interface Props {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
}

/** The way to the sheet, the filters that are on, then the ones that need only a tap. */
export function FilterBar({ filters, onChange }: Props) {
  const t = useText(searchText);
  const categoryName = useText(categoryText);
  const applied = useAppliedFilters(filters);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View style={styles.bar}>
      {/* A chip that is turned on moves to the front, and the key scrolls there with it. */}
      <ChipRow key={filters.category}>
        <Chip
          icon={SlidersHorizontal}
          label={t('filters', { count: applied.length })}
          onPress={() => setIsChoosing(true)}
        />
        <FilterChips applied={applied} onChange={onChange} />
        {!filters.availableOnly && (
          <Chip label={t('availableOnly')} onPress={() => onChange({ availableOnly: true })} />
        )}
        {!filters.category &&
          CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={categoryName(category)}
              onPress={() => onChange({ category })}
            />
          ))}
      </ChipRow>
      {isChoosing && (
        <FilterSheet filters={filters} onApply={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
