// Named export setups.
import { createSelector } from '@reduxjs/toolkit';
import type { Setup } from '../export/styles';
import { rowsOf } from '../journal/table';
import type { ExportPreset } from '../types/model';
import { newId } from '../utils/ids';
import { commit } from './commit';
import type { RootState, Thunk } from './state';

const plain = (name: string): string => name.trim().normalize().toLowerCase();

export const selectPresets = createSelector(
  [(state: RootState) => state.journal.presets],
  presets => rowsOf(presets).sort((a, b) => a.name.localeCompare(b.name)),
);

/** Names that differ only in case or in outer spaces are the same name. */
export const presetNamed = (
  presets: ExportPreset[],
  name: string,
): ExportPreset | undefined =>
  presets.find(preset => plain(preset.name) === plain(name));

/** Replaces a preset of the same name. */
export const savePreset =
  (name: string, setup: Setup): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const id = presetNamed(selectPresets(getState()), name)?.id ?? newId();
    return dispatch(commit({ presets: [{ ...setup, id, name: name.trim() }] }));
  };

export const deletePreset = (id: string): Thunk<Promise<void>> =>
  commit({ removed: { presets: [id] } });
