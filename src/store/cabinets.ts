// Making, editing and deleting cabinets.
import { FREE_CABINETS, MAX_CABINET_NAME } from '../constants/limits';
import { cabinetTombstone, edited, freshFields } from '../journal/records';
import type { Cabinet } from '../types/model';
import { countCharacters } from '../utils/characters';
import { newId } from '../utils/ids';
import { commit, stampNow } from './commit';
import { selectIsPro } from './entitlement';
import { selectCabinet, selectCabinets, selectIsWhole } from './selectors';
import type { RootState, Thunk } from './state';

export type CabinetLook = Pick<Cabinet, 'name' | 'colour' | 'icon'>;

export function isCabinetName(name: string): boolean {
  const count = countCharacters(name.trim());
  return count >= 1 && count <= MAX_CABINET_NAME;
}

/** After a lapse every cabinet stays usable, and only a new one is refused. */
export const selectCabinetNeedsPro = (state: RootState): boolean =>
  !selectIsPro(state) && selectCabinets(state).length >= FREE_CABINETS;

/** Edits or makes the cabinet, and files the open idea `forIdeaId` in it. False where it is refused. */
export const saveCabinet =
  (look: CabinetLook, id?: string, forIdeaId = ''): Thunk<boolean> =>
  (dispatch, getState, { drafts }) => {
    const state = getState();
    const old = selectCabinet(state, id);
    if (
      !isCabinetName(look.name) ||
      (!old && (!selectIsWhole(state) || selectCabinetNeedsPro(state)))
    )
      return false;
    const stamp = dispatch(stampNow());
    const fields = {
      name: look.name.trim(),
      colour: look.colour,
      icon: look.icon,
    };
    const fresh = freshFields(stamp);
    const sortIndex =
      Math.max(-1, ...selectCabinets(state).map(one => one.sortIndex)) + 1;
    const cabinet = old
      ? edited(old, fields, stamp)
      : {
          ...fresh,
          ...fields,
          id: newId(),
          createdAt: fresh.updatedAt,
          sortIndex,
        };
    void dispatch(commit({ cabinets: [cabinet] }));
    drafts.get(forIdeaId)?.draft.arrange({ cabinetId: cabinet.id });
    return true;
  };

/** Its ideas are not rewritten: an idea whose cabinet is gone is unfiled. */
export const deleteCabinet =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const cabinet = selectCabinet(getState(), id);
    if (cabinet)
      await dispatch(
        commit({ cabinets: [cabinetTombstone(cabinet, dispatch(stampNow()))] }),
      );
  };
