// Search as you type, with filters and highlights.
import type { FlashListRef } from '@shopify/flash-list';
import React, { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { PushButton } from '../components/common/PushButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { IdeaList } from '../components/idea/IdeaList';
import { LoadNotice } from '../components/idea/LoadNotice';
import { FilterPills } from '../components/search/FilterPills';
import { QueryField } from '../components/search/QueryField';
import { useJournal } from '../hooks/runtime';
import { useSearch } from '../hooks/useSearch';
import type { Filed } from '../journal/filing';
import { selectIsWhole } from '../store/selectors';

const NONE: Filed[] = [];

export const SearchScreen: React.FC = () => {
  const { t } = useTranslation();
  const {
    query,
    setQuery,
    filters,
    changeFilters,
    terms,
    list,
    asked,
    found,
    onlyArchived,
  } = useSearch();
  const whole = useJournal(selectIsWhole);
  const results = useRef<FlashListRef<Filed>>(null);
  useLayoutEffect(
    () => results.current?.scrollToOffset({ offset: 0, animated: false }),
    [list],
  );

  const nothing = whole ? (
    <EmptyState
      glyph="search"
      title={t('search.nothing')}
      text={t(onlyArchived ? 'search.onlyArchived' : 'search.nothingHelp')}
    >
      {onlyArchived && (
        <PushButton
          variant="tinted"
          label={t('search.showArchived')}
          onPress={() => changeFilters({ archived: true })}
        />
      )}
    </EmptyState>
  ) : null;
  return (
    <ScreenFrame title={<QueryField query={query} onChange={setQuery} />}>
      <FilterPills filters={filters} onChange={changeFilters} />
      <LoadNotice waiting={t('search.stillLoading')} />
      <IdeaList
        ref={results}
        variant="results"
        entries={asked ? found.entries : NONE}
        terms={terms}
        onEndReached={asked ? found.showMore : undefined}
        ListEmptyComponent={
          asked ? (
            nothing
          ) : (
            <EmptyState
              glyph="search"
              title={t('search.prompt')}
              text={t('search.promptHelp')}
            />
          )
        }
      />
    </ScreenFrame>
  );
};
