import { useTranslation } from 'react-i18next';
import { knownIcon, type CabinetIcon } from '../constants/cabinetIcons';
import { CABINET_SWATCHES } from '../constants/tokens';
import { cabinetIdOf } from '../journal/filing';
import { selectCabinet } from '../store/selectors';
import type { Cabinet, Shelf } from '../types/model';
import { useJournal } from './runtime';

const BUILT_IN = {
  all: { glyph: 'layers', colour: CABINET_SWATCHES.indigo },
  favourites: { glyph: 'star', colour: CABINET_SWATCHES.amber },
  archived: { glyph: 'archive', colour: CABINET_SWATCHES.slate },
  unfiled: { glyph: 'file-tray', colour: CABINET_SWATCHES.indigo },
} as const;

export type BuiltInShelf = keyof typeof BUILT_IN;

export interface ShelfLook {
  name: string;
  glyph: CabinetIcon | (typeof BUILT_IN)[BuiltInShelf]['glyph'];
  colour: string;
  cabinet?: Cabinet;
}

/** A shelf's name, icon and colour. A cabinet that is gone looks like Unfiled. */
export function useShelfLook(shelf: Shelf): ShelfLook {
  const { t } = useTranslation();
  const cabinetId = cabinetIdOf(shelf);
  const cabinet = useJournal(state => selectCabinet(state, cabinetId));
  if (cabinet)
    return {
      name: cabinet.name,
      glyph: knownIcon(cabinet.icon),
      colour: cabinet.colour,
      cabinet,
    };
  const builtIn = cabinetId === undefined ? (shelf as BuiltInShelf) : 'unfiled';
  return { name: t(`cabinets.shelves.${builtIn}`), ...BUILT_IN[builtIn] };
}
