// Where dictated phrases stand in the text, so that each can be taken back.
import type { Field } from '../journal/draftView';
import type { Range, Splice } from '../journal/splice';

/** Where a phrase stands, with the space before it. */
export interface Written extends Range {
  field: Field;
  /** A space was added after `end`. */
  spaceAfter: boolean;
  /** The selection that it replaced. */
  replaced: string;
}

/**
 * The phrases that can still be taken back after the user's edit. Each is placed in the text as it
 * was just after it was written, so the edit is carried back through them, newest first. An edit
 * inside a phrase makes it the user's, and undo does not reach past it.
 */
export function survivors(
  written: Written[],
  field: Field,
  splice: Splice,
): Written[] {
  const kept: Written[] = [];
  let { start, end } = splice;
  const growth = splice.text.length - (end - start);
  for (const one of [...written].reverse()) {
    if (one.field !== field) {
      kept.unshift(one);
    } else if (start >= one.end) {
      const spaceAfter = one.spaceAfter && start > one.end;
      const undone =
        one.replaced.length - (one.end - one.start) - Number(spaceAfter);
      start += undone;
      end += undone;
      kept.unshift({ ...one, spaceAfter });
    } else if (end <= one.start) {
      kept.unshift({
        ...one,
        start: one.start + growth,
        end: one.end + growth,
      });
    } else {
      break;
    }
  }
  return kept;
}
