// The journal in memory. A plain reducer: Immer would walk and freeze every record it loads.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { refile, type Filed } from '../journal/filing';
import {
  COLLECTION_NAMES,
  DEFAULT_SETTINGS,
  type Change,
  type Collection,
  type RecordOf,
  type Records,
} from '../journal/format';
import { EMPTY_TABLE, rowOf, withRows, type Table } from '../journal/table';
import type { ReviewProgress, ReviewSession, Settings } from '../types/model';

/**
 * `recent`: Home's ideas are in and the rest is loading. `stalled`: the rest failed to load.
 * `unreadable` and `newer`: nothing was loaded, and nothing may be written.
 */
export type LoadPhase =
  'opening' | 'recent' | 'whole' | 'stalled' | 'unreadable' | 'newer';

type Tables = { [Name in Collection]: Table<RecordOf<Name>> };

export interface JournalState extends Tables {
  phase: LoadPhase;
  filing: readonly Filed[];
  recent: string[];
  settings: Settings;
  reviewSession?: ReviewSession;
  reviewProgress?: ReviewProgress;
  /** How many records could not be read and are set aside. */
  damaged: number;
  /** The last write failed and is being retried. */
  unsaved: boolean;
}

const CLOSED: JournalState = {
  phase: 'opening',
  ideas: EMPTY_TABLE,
  attachments: EMPTY_TABLE,
  cabinets: EMPTY_TABLE,
  presets: EMPTY_TABLE,
  sightings: EMPTY_TABLE,
  filing: [],
  recent: [],
  settings: DEFAULT_SETTINGS,
  damaged: 0,
  unsaved: false,
};

export const journalClosed = createAction('journal/closed');
export const statusChanged =
  createAction<Partial<Pick<JournalState, 'phase' | 'damaged' | 'unsaved'>>>(
    'journal/status',
  );
export const recordsLoaded = createAction<Records>('journal/loaded');
export const changeApplied = createAction<Change>('journal/changed');

const tableOf = (
  state: JournalState,
  name: Collection,
): Table<{ id: string }> => state[name];

function applied(state: JournalState, change: Change): JournalState {
  const tables = COLLECTION_NAMES.map(name => [
    name,
    withRows(tableOf(state, name), change[name], change.removed?.[name]),
  ]);
  return {
    ...state,
    ...(Object.fromEntries(tables) as Tables),
    filing: refile(state.filing, change.ideas ?? [], id =>
      rowOf(state.ideas, id),
    ),
    recent: change.recent ?? state.recent,
    settings: change.settings ?? state.settings,
    reviewSession: change.reviewSession ?? state.reviewSession,
    reviewProgress: change.reviewProgress ?? state.reviewProgress,
  };
}

/** What is in memory may have been edited while its batch was being read. */
function withoutKnown(state: JournalState, records: Records): Records {
  const unknown = COLLECTION_NAMES.map(name => [
    name,
    (records[name] as { id: string }[] | undefined)?.filter(
      ({ id }) => !rowOf(tableOf(state, name), id),
    ),
  ]);
  return { ...records, ...Object.fromEntries(unknown) };
}

export function journalReducer(
  state: JournalState = CLOSED,
  action: UnknownAction,
): JournalState {
  if (changeApplied.match(action)) return applied(state, action.payload);
  if (recordsLoaded.match(action))
    return applied(state, withoutKnown(state, action.payload));
  if (statusChanged.match(action)) return { ...state, ...action.payload };
  return journalClosed.match(action) ? CLOSED : state;
}
