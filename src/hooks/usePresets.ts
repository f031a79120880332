// The saved export setups. Replacing or deleting one asks first.
import { useTranslation } from 'react-i18next';
import type { Setup } from '../export/styles';
import {
  deletePreset,
  presetNamed,
  savePreset,
  selectPresets,
} from '../store/presets';
import { selectIsWhole } from '../store/selectors';
import type { ExportPreset } from '../types/model';
import { useAct, useJournal } from './runtime';
import { useConfirm } from './useConfirm';

export interface SavedSetups {
  presets: ExportPreset[];
  /** Until then a name cannot be checked against the stored ones. */
  loaded: boolean;
  /** Resolves with false when the user keeps the preset that has this name. */
  save(name: string, setup: Setup): Promise<boolean>;
  remove(preset: ExportPreset): Promise<void>;
}

export function usePresets(): SavedSetups {
  const { t } = useTranslation();
  const act = useAct();
  const confirm = useConfirm();
  const presets = useJournal(selectPresets);
  return {
    presets,
    loaded: useJournal(selectIsWhole),
    async save(name, setup) {
      const taken = presetNamed(presets, name);
      const agreed =
        !taken ||
        (await confirm({
          title: t('exporting.replaceQuestion', { name: taken.name }),
          yes: t('exporting.replace'),
        }));
      if (agreed) void act(savePreset(name, setup));
      return agreed;
    },
    async remove({ id, name }) {
      const title = t('exporting.deleteQuestion', { name });
      if (await confirm({ title, yes: t('common.delete'), destructive: true }))
        void act(deletePreset(id));
    },
  };
}
