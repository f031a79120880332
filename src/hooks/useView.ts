import { useSyncExternalStore } from 'react';
import type { Emitter } from '../utils/emitter';

/** Follows part of a draft or a dictation, and renders only when that part changes. */
export function useView<View, Part>(
  source: { changes: Emitter; view: () => View },
  pick: (view: View) => Part,
): Part {
  return useSyncExternalStore(source.changes.listen, () => pick(source.view()));
}
