// One replacement in a text, and how positions move with it.

export interface Range {
  start: number;
  end: number;
}

export interface Splice extends Range {
  text: string;
}

export const caretAt = (position: number): Range => ({
  start: position,
  end: position,
});

export const isSameRange = (a: Range, b: Range): boolean =>
  a.start === b.start && a.end === b.end;

export const spliced = (source: string, { start, end, text }: Splice): string =>
  source.slice(0, start) + text + source.slice(end);

/** Where a position ends up. One at or inside the replaced range goes to the end of the new text. */
export const movedBy = (
  position: number,
  { start, end, text }: Splice,
): number =>
  position < start
    ? position
    : Math.max(position, end) + text.length - (end - start);

const isLowSurrogate = (code: number): boolean =>
  code >= 0xdc00 && code <= 0xdfff;

function commonPrefix(a: string, b: string, most: number): number {
  let length = 0;
  while (length < most && a.charCodeAt(length) === b.charCodeAt(length))
    length++;
  return length > 0 && isLowSurrogate(a.charCodeAt(length))
    ? length - 1
    : length;
}

function commonSuffix(a: string, b: string, most: number): number {
  let length = 0;
  while (
    length < most &&
    a.charCodeAt(a.length - 1 - length) === b.charCodeAt(b.length - 1 - length)
  )
    length++;
  return length > 0 && isLowSurrogate(a.charCodeAt(a.length - length))
    ? length - 1
    : length;
}

/**
 * The smallest splice from one text to another. Where repeated letters leave its place open,
 * it ends at `near`, an offset in `before`.
 */
export function spliceBetween(
  before: string,
  after: string,
  near = before.length,
): Splice {
  const shorter = Math.min(before.length, after.length);
  const pinned = commonSuffix(
    before,
    after,
    Math.min(shorter, before.length - near),
  );
  const start = commonPrefix(before, after, shorter - pinned);
  const kept = commonSuffix(before, after, shorter - start);
  return {
    start,
    end: before.length - kept,
    text: after.slice(start, after.length - kept),
  };
}
