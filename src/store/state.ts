// The store's shape, and what its thunks are given.
import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Draft } from '../journal/draft';
import type { FoldedTexts } from '../journal/finder';
import type { Change } from '../journal/format';
import type { SoundTurns } from '../journal/soundTurns';
import type { Vault } from '../journal/vault';
import type { Services } from '../types/services';
import type { Emitter } from '../utils/emitter';
import { entitlementReducer } from './entitlement';
import { journalReducer } from './journal';
import { syncStatusReducer } from './syncStatus';

export const rootReducer = combineReducers({
  journal: journalReducer,
  entitlement: entitlementReducer,
  syncStatus: syncStatusReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** `user`: made on this device. `sync`: written by sync. `load`: read from storage. */
export type ChangeOrigin = 'user' | 'sync' | 'load';

export interface Runtime {
  services: Services;
  vault: Vault;
  sound: SoundTurns;
  folded: FoldedTexts;
  /** The open drafts by idea id, and how many holders each has. */
  drafts: Map<string, { draft: Draft; holders: number; close: () => void }>;
  /** Every change to the journal, just after the store has it. */
  changes: Emitter<{ change: Change; origin: ChangeOrigin }>;
  /** Calls back whenever the selected value changes. Returns the function that stops it. */
  watch<Value>(
    select: (state: RootState) => Value,
    onChange: (value: Value) => void,
  ): () => void;
}

export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Runtime,
  UnknownAction
>;
export type JournalDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
/** Work that runs for as long as the app does. It returns the function that stops it. */
export type Watcher = Thunk<() => void>;
