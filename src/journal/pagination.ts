// Packs measured lines and boxes into pages. Review cards and exports both use it.

/** `tag` is the caller's own: what the block is, and how to draw it. */
export interface LinesBlock<Tag> {
  tag: Tag;
  lines: readonly string[];
  lineHeight: number;
}

export interface BoxBlock<Tag> {
  tag: Tag;
  height: number;
  /** It may shrink to this height rather than start another page. */
  least?: number;
}

export type Block<Tag> = LinesBlock<Tag> | BoxBlock<Tag>;

/** A box, or as many of a block's lines as one page holds. */
export interface PagePart<Tag> {
  tag: Tag;
  /** Absent for a box. Blank lines at the end may lie past `height`. */
  lines?: string[];
  top: number;
  height: number;
}

export interface Page<Tag> {
  parts: PagePart<Tag>[];
  /** The height that its parts take. */
  used: number;
}

const ROUNDING = 0.01;

export const isBlankLine = (line: string): boolean => !/\S/.test(line);

/**
 * Every line and box comes out once, in order, on at least one page. A box taller than a page shrinks
 * to it. Blank lines never start a page after the first: they stay, unseen, at the foot of the last.
 */
export function paginate<Tag>(
  blocks: readonly Block<Tag>[],
  pageHeight: number | ((index: number) => number),
  gap = 0,
): Page<Tag>[] {
  const pages: Page<Tag>[] = [];
  let page: Page<Tag>;
  let limit = 0;
  const turn = (): void => {
    limit =
      typeof pageHeight === 'number' ? pageHeight : pageHeight(pages.length);
    pages.push((page = { parts: [], used: 0 }));
  };
  const nextTop = (): number => (page.used > 0 ? page.used + gap : 0);
  const makeRoom = (height: number): void => {
    if (page.used > 0 && nextTop() + height > limit + ROUNDING) turn();
  };
  const place = (tag: Tag, height: number, lines?: string[]): void => {
    const top = height > 0 ? nextTop() : page.used;
    page.parts.push({ tag, lines, top, height });
    page.used = top + height;
  };

  const pour = ({ tag, lines, lineHeight }: LinesBlock<Tag>): void => {
    const room = (): number =>
      Math.floor((limit - nextTop() + ROUNDING) / lineHeight);
    for (let start = 0; start < lines.length;) {
      if (!isBlankLine(lines[start])) makeRoom(lineHeight);
      const fitting = Math.max(room(), page.used > 0 ? 0 : 1);
      const seen = Math.min(fitting, lines.length - start);
      let end = start + seen;
      while (end < lines.length && isBlankLine(lines[end])) end++;
      place(tag, seen * lineHeight, lines.slice(start, end));
      start = end;
    }
  };

  turn();
  for (const block of blocks) {
    if ('lines' in block) {
      pour(block);
    } else {
      makeRoom(Math.min(block.height, block.least ?? Infinity));
      place(block.tag, Math.min(block.height, limit - nextTop()));
    }
  }
  return pages;
}
