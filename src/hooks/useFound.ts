import { useMemo, useState } from 'react';
import { Finder, type Filter, type Found } from '../journal/finder';
import { useRuntime } from './runtime';
import { useFrontState } from './useFrontState';

const FIRST = 20;
const MORE = 60;

export interface FoundIdeas extends Found {
  showMore(): void;
}

/** The ideas that have every term and pass the filter, a screenful at a time. A new `list` starts again from one. */
export function useFound(
  list: string,
  terms: string[],
  filter: Filter,
): FoundIdeas {
  const { folded } = useRuntime();
  const finder = useMemo(() => new Finder(folded), [folded]);
  const journal = useFrontState(state => state.journal);
  const [extent, setExtent] = useState({ list, count: FIRST });
  const count = extent.list === list ? extent.count : FIRST;
  const found = useMemo(
    () => finder.find(journal.filing, terms, filter, count),
    [finder, journal, terms, filter, count],
  );
  return {
    ...found,
    showMore: () => found.complete || setExtent({ list, count: count + MORE }),
  };
}
