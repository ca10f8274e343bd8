import X from 'lucide-react-native/icons/x';
import { Chip } from '../../components/Chip';
import { useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import type { Filters } from './params';
import type { AppliedFilter } from './useAppliedFilters';

interface Props {
  applied: AppliedFilter[];
  onChange: (change: Partial<Filters>) => void;
}

/** A chip for each filter that is on. A tap takes it off. */
export function FilterChips({ applied, onChange }: Props) {
  const t = useText(searchText);
  return applied.map(({ label, off }) => (
    <Chip
      key={Object.keys(off).join()}
      label={label}
      aria-label={t('dropFilter', { filter: label })}
      selected
      trailingIcon={X}
      onPress={() => onChange(off)}
    />
  ));
}
