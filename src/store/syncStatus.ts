// How sync stands, and what the user has asked of it.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../types/sync';

interface SyncStatusState extends SyncStatus {
  /** Each counts the user's requests, for the running session to act on. */
  retries: number;
  consents: number;
}

export const AT_REST: SyncStatus = {
  busy: false,
  trouble: undefined,
  waiting: 0,
};

const slice = createSlice({
  name: 'syncStatus',
  initialState: { ...AT_REST, retries: 0, consents: 0 } as SyncStatusState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<SyncStatus>) {
      Object.assign(state, action.payload);
    },
    syncRequested(state) {
      state.retries++;
    },
    identityAccepted(state) {
      state.consents++;
    },
  },
});

export const syncStatusReducer = slice.reducer;
export const { syncStatusChanged, syncRequested, identityAccepted } =
  slice.actions;

export const selectSyncStatus = (state: {
  syncStatus: SyncStatusState;
}): SyncStatusState => state.syncStatus;
