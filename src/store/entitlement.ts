// Whether Pro is on.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../types/model';

/** Null until the last known entitlement has been read. */
type EntitlementState = Entitlement | null;

const slice = createSlice({
  name: 'entitlement',
  initialState: null as EntitlementState,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

export const entitlementReducer = slice.reducer;
export const { entitlementChanged } = slice.actions;

export const selectIsPro = (state: {
  entitlement: EntitlementState;
}): boolean => state.entitlement?.active ?? false;

/** Known to be off, as opposed to not read yet. */
export const selectIsFree = (state: {
  entitlement: EntitlementState;
}): boolean => state.entitlement?.active === false;
