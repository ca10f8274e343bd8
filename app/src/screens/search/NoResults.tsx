import type { SearchRequest } from '@danchu/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import { space } from '../../theme';
import { FilterChips } from './FilterChips';
import { NO_FILTERS } from './params';
import { useAppliedFilters } from './useAppliedFilters';

interface Props {
  search: SearchRequest;
  onChange: (change: Partial<SearchRequest>) => void;
}

export function NoResults({ search, onChange }: Props) {
  const t = useText(searchText);
  const applied = useAppliedFilters(search);
  const heading = { icon: SearchX, title: t('noResults') };

  if (applied.length > 0) {
    return (
      <EmptyState {...heading} body={t('tryFewerFilters')}>
        <View style={styles.chips}>
          <FilterChips applied={applied} onChange={onChange} />
        </View>
        {applied.length > 1 && (
          <Button
            variant="quiet"
            small
            label={t('dropFilters')}
            onPress={() => onChange(NO_FILTERS)}
          />
        )}
      </EmptyState>
    );
  }
  if (search.text.trim() === '') return <EmptyState {...heading} body={t('nothingListed')} />;
  return (
    <EmptyState
      {...heading}
      body={t('tryOtherWords')}
      action={{
        label: t('browseAll'),
        variant: 'secondary',
        onPress: () => onChange({ text: '' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
    marginTop: space.sm,
  },
});
