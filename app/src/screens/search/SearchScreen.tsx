import type { SearchRequest } from '@danchu/domain';
import Search from 'lucide-react-native/icons/search';
import { useCallback } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ItemGrid } from '../../components/items/ItemGrid';
import { SortChoice } from '../../components/items/SortChoice';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import { useGo } from '../../shell/go';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { filtersOf, paramsOf, searchOf, type SearchParams } from './params';
import { RecentSearches, useRememberSearch } from './RecentSearches';
import { SearchBox } from './SearchBox';
import { useResults } from './useResults';

export function SearchScreen(params: SearchParams) {
  const t = useText(searchText);
  const go = useGo();
  const search = searchOf(params);
  const { text, sort } = search;
  const { pages, isPaused, keepSearching } = useResults(search);
  const remember = useRememberSearch();
  const rememberText = useCallback(() => remember(text), [remember, text]);

  const change = (changes: Partial<SearchRequest>) =>
    go.to('Search', paramsOf({ ...search, ...changes }));
  const submit = (typed: string) => {
    remember(typed);
    if (typed === text) void pages.retry();
    else change({ text: typed });
  };

  return (
    <Screen
      title={t('title')}
      scroll={false}
      heading={
        <SearchBox text={text} onChange={(typed) => change({ text: typed })} onSubmit={submit} />
      }
    >
      <FilterBar filters={filtersOf(search)} onChange={change} />
      <ItemGrid
        // A new search starts at the top.
        key={JSON.stringify(search)}
        pages={pages}
        onOpen={rememberText}
        header={
          <>
            {text === '' && <RecentSearches onChoose={submit} />}
            <SortChoice value={sort} onChange={(next) => change({ sort: next })} />
          </>
        }
        empty={<NoResults search={search} onChange={change} />}
        footer={
          isPaused && (
            <EmptyState
              icon={Search}
              title={t('moreToSearch')}
              action={{ label: t('keepSearching'), onPress: keepSearching }}
            />
          )
        }
      />
    </Screen>
  );
}
