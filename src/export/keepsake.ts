// Places an idea's measured lines and media on a style's pages.
import { paginate, type Block, type Page } from '../journal/pagination';
import type { Attachment } from '../types/model';
import type { Size } from '../types/rendering';
import { inChunks } from '../utils/chunks';
import type {
  Manuscript,
  MeasuredTexts,
  Measures,
  TextRole,
} from './manuscript';
import {
  COLUMN_GAP,
  LAYOUTS,
  STYLES,
  type Layout,
  type Output,
  type Setup,
} from './styles';

const HEADLINE_LINES = 3;
const UNDER_HEADLINE = 22;
/** The space above and below a photo, together. */
export const PHOTO_MARGIN = 16;
/** The share of a page's text area that a video takes, and that a tall photo may shrink to. */
const LARGE_SHARE = 0.6;
const USUAL_PICTURE: Size = { width: 4, height: 3 };

export interface Box extends Size {
  x: number;
  y: number;
}

export type Content =
  | { kind: TextRole | 'rule' | 'head' | 'foot' }
  | { kind: 'photo' | 'label'; attachment: Attachment };

export interface Placed extends Box {
  content: Content;
  lines?: string[];
}

export interface Leaf extends Size {
  /** Where its columns run. */
  area: Box;
  parts: Placed[];
}

/** An idea laid out: all that the preview and the output are drawn from. */
export interface Keepsake {
  setup: Setup;
  manuscript: Manuscript;
  measures: Measures;
  leaves: Leaf[];
  /** Where the idea's own videos play, the same on every page. */
  screen?: Box;
}

export const shapeOf = ({ width, height }: Attachment): Size =>
  width && height ? { width, height } : USUAL_PICTURE;

/** The largest box of that shape in the middle of the room. */
export function fitted(shape: Size, room: Box): Box {
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  const width = Math.max(1, Math.round(shape.width * scale));
  const height = Math.max(1, Math.round(shape.height * scale));
  return {
    x: Math.round(room.x + (room.width - width) / 2),
    y: Math.round(room.y + (room.height - height) / 2),
    width,
    height,
  };
}

/** Shortens the last page's columns until they end level, without shrinking a photo. */
function levelled(
  blocks: Block<Content>[],
  heightOf: (column: number) => number,
  perPage: number,
  step: number,
): Page<Content>[] {
  let best = paginate(blocks, heightOf);
  if (perPage === 1) return best;
  const last = Math.floor((best.length - 1) / perPage) * perPage;
  const boxed = (columns: Page<Content>[]): number =>
    columns
      .slice(last)
      .flatMap(column => column.parts)
      .reduce((sum, part) => sum + (part.lines ? 0 : part.height), 0);
  let [tooShort, enough] = [0, heightOf(last) / step];
  while (enough - tooShort > 1) {
    const lines = Math.floor((tooShort + enough) / 2);
    const tried = paginate(blocks, index =>
      index < last ? heightOf(index) : lines * step,
    );
    if (tried.length <= last + perPage && boxed(tried) === boxed(best))
      [best, enough] = [tried, lines];
    else tooShort = lines;
  }
  return best;
}

export function layOut(
  manuscript: Manuscript,
  setup: Setup,
  output: Output,
  measures: Measures,
  measured: MeasuredTexts,
): Keepsake {
  const style = STYLES[setup.style];
  const layout: Layout = LAYOUTS[setup.layout];
  const { left, top, firstTop = top, columns = 1 } = layout;
  const { width, lettering } = measures.body;
  const { lineHeight } = lettering;
  const across = measures.headline.width;
  const floor = style.height - layout.bottom;

  const [headline] = measured.headline;
  const banner: Placed | undefined =
    headline.length > 0 && headline.length <= HEADLINE_LINES
      ? {
          content: { kind: 'headline' },
          lines: headline,
          x: left,
          y: firstTop,
          width: across,
          height: headline.length * measures.headline.lettering.lineHeight,
        }
      : undefined;

  const plays = (item: Attachment): boolean =>
    output === 'video' && item.kind === 'video';
  const film = manuscript.attachments.find(plays);
  const screen = film && {
    ...fitted(shapeOf(film), {
      x: left,
      y: 0,
      width: across,
      height: (floor - firstTop) * LARGE_SHARE,
    }),
    y: firstTop,
  };

  const areaOf = (page: number): Box => {
    let y = page === 0 ? firstTop : top;
    if (screen) y = screen.y + screen.height + PHOTO_MARGIN / 2;
    if (banner && page === 0) y += banner.height + UNDER_HEADLINE;
    const spare = style.strip ? 0 : (floor - y) % lineHeight;
    return { x: left, y, width: across, height: floor - y - spare };
  };

  // Every block is a whole number of lines tall, so text stays on the rules and level across columns.
  const onGrid = (height: number): number =>
    Math.ceil(height / lineHeight) * lineHeight;
  const mediaBlock = (attachment: Attachment): Block<Content> => {
    if (attachment.kind !== 'photo')
      return { tag: { kind: 'label', attachment }, height: lineHeight };
    const shape = shapeOf(attachment);
    const height = onGrid((width * shape.height) / shape.width + PHOTO_MARGIN);
    const room = areaOf(1).height;
    // A photo shrinks rather than leave most of a page bare. A strip has no bare space.
    const shrinks = !style.strip || height > room;
    return {
      tag: { kind: 'photo', attachment },
      height,
      least: shrinks ? room * LARGE_SHARE : undefined,
    };
  };

  const blocks: Block<Content>[] = [];
  const { strip } = style;
  if (strip) blocks.push({ tag: { kind: 'head' }, height: strip.head });
  if (!banner && manuscript.title) {
    const [lines] = measured.title;
    blocks.push({ tag: { kind: 'title' }, lines, lineHeight });
    if (style.ruledTitle)
      blocks.push({ tag: { kind: 'rule' }, height: lineHeight });
  }
  measured.body.forEach((lines, index) => {
    blocks.push({ tag: { kind: 'body' }, lines, lineHeight });
    const attachment = manuscript.attachments[index];
    if (attachment && !plays(attachment)) blocks.push(mediaBlock(attachment));
  });
  if (strip) blocks.push({ tag: { kind: 'foot' }, height: strip.foot });

  const filled = levelled(
    blocks,
    column => areaOf(Math.floor(column / columns)).height,
    columns,
    lineHeight,
  );
  const leaves = inChunks(filled, columns).map((own, page): Leaf => {
    const area = areaOf(page);
    const parts = own.flatMap((column, index) =>
      column.parts.map(({ tag, lines, top: below, height }) => ({
        content: tag,
        lines,
        x: left + index * (width + COLUMN_GAP),
        y: area.y + below,
        width,
        height,
      })),
    );
    return {
      width: style.width,
      height: strip ? own[0].used : style.height,
      area,
      parts: banner && page === 0 ? [banner, ...parts] : parts,
    };
  });
  return { setup, manuscript, measures, leaves, screen };
}
