import { categoryText, conditionText, useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import type { Filters } from './params';

export interface AppliedFilter {
  label: string;
  /** The change that takes it off. */
  off: Partial<Filters>;
}

export function useAppliedFilters(filters: Filters): AppliedFilter[] {
  const t = useText(searchText);
  const categoryName = useText(categoryText);
  const conditionName = useText(conditionText);
  const { category, brand, size, condition, minPrice, maxPrice, availableOnly } = filters;

  const applied: AppliedFilter[] = [];
  if (category) applied.push({ label: categoryName(category), off: { category: null } });
  if (brand) applied.push({ label: brand, off: { brand: '' } });
  if (size) applied.push({ label: t('sizeIs', { size }), off: { size: '' } });
  if (condition) applied.push({ label: conditionName(condition), off: { condition: null } });
  if (minPrice !== null || maxPrice !== null) {
    const phrase =
      minPrice === null ? 'priceUpTo' : maxPrice === null ? 'priceFrom' : 'priceBetween';
    const label = t(phrase, { minWon: minPrice ?? 0, maxWon: maxPrice ?? 0 });
    applied.push({ label, off: { minPrice: null, maxPrice: null } });
  }
  if (availableOnly) applied.push({ label: t('availableOnly'), off: { availableOnly: false } });
  return applied;
}
