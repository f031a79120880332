import { useMemo, useState } from 'react';
import { Finder } from '../journal/finder';
import { termsOf } from '../journal/fold';
import { filterOf, type SearchFilters } from '../store/search';
import { useRuntime } from './runtime';
import { useFound, type FoundIdeas } from './useFound';
import { useFrontState } from './useFrontState';

export interface Searching {
  query: string;
  setQuery(query: string): void;
  filters: SearchFilters;
  changeFilters(changes: Partial<SearchFilters>): void;
  terms: string[];
  /** Changes with the query and the filters. */
  list: string;
  /** There is a query or a filter. */
  asked: boolean;
  found: FoundIdeas;
  /** Nothing matches here, but something in the archive does. */
  onlyArchived: boolean;
}

export function useSearch(): Searching {
  const { folded } = useRuntime();
  const journal = useFrontState(state => state.journal);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({ archived: false });
  const terms = useMemo(() => termsOf(query), [query]);
  const filter = useMemo(
    () => filterOf({ journal }, filters),
    [journal, filters],
  );
  const list = JSON.stringify([terms, filters]);
  const found = useFound(list, terms, filter);

  const archive = useMemo(() => new Finder(folded), [folded]);
  const inArchive = useMemo(
    () => filterOf({ journal }, { ...filters, archived: true }),
    [journal, filters],
  );
  const onlyArchived =
    found.entries.length === 0 &&
    !filters.archived &&
    archive.find(journal.filing, terms, inArchive, 1).entries.length > 0;

  return {
    query,
    setQuery,
    filters,
    changeFilters: changes => setFilters(old => ({ ...old, ...changes })),
    terms,
    list,
    asked: terms.length > 0 || Object.values(filters).some(Boolean),
    found,
    onlyArchived,
  };
}
