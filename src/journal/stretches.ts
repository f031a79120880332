// A body and its attachments as the user sees them: stretches of text with media between.
import type { Attachment } from '../types/model';

type Placed = Pick<Attachment, 'id' | 'order'>;

/** `stretches[i]` comes before `attachments[i]`, and one more stretch ends the body. */
export interface Flow<Item extends Placed = Attachment> {
  stretches: string[];
  attachments: Item[];
}

export const countParagraphs = (stretch: string): number =>
  stretch === '' ? 0 : stretch.split('\n').length;

/** `attachments` are in the order of the idea's `attachmentIds`, which breaks ties. */
export function toFlow<Item extends Placed>(
  body: string,
  attachments: readonly Item[],
): Flow<Item> {
  if (attachments.length === 0) return { stretches: [body], attachments: [] };
  const paragraphs = body.split('\n');
  const sorted = attachments
    .map((item, index) => ({ item, index }))
    .sort((a, b) => a.item.order - b.item.order || a.index - b.index)
    .map(({ item }) => item);
  const edges = [0, ...sorted.map(item => item.order), Infinity];
  return {
    stretches: edges
      .slice(1)
      .map((end, index) => paragraphs.slice(edges[index], end).join('\n')),
    attachments: sorted,
  };
}

/** An empty stretch is no paragraph, so media can stand side by side, first or last. */
export function fromFlow<Item extends Placed>({
  stretches,
  attachments,
}: Flow<Item>): { body: string; attachments: Item[] } {
  let order = 0;
  return {
    body: stretches.filter(stretch => stretch !== '').join('\n'),
    attachments: attachments.map((item, index) => {
      order += countParagraphs(stretches[index]);
      return item.order === order ? item : { ...item, order };
    }),
  };
}

/** Moves one attachment past its neighbour: a paragraph, or another attachment. */
export function shifted<Item extends Placed>(
  flow: Flow<Item>,
  id: string,
  step: -1 | 1,
): Flow<Item> {
  const { body, attachments } = fromFlow(flow);
  const index = attachments.findIndex(item => item.id === id);
  if (index < 0) return flow;
  const item = attachments[index];
  const neighbour = attachments[index + step];
  if (neighbour?.order === item.order) {
    attachments[index] = neighbour;
    attachments[index + step] = item;
    return toFlow(body, attachments);
  }
  // Blank lines are passed with the paragraph, so that every move can be seen.
  const paragraphs = body.split('\n');
  const limit = neighbour?.order ?? (step < 0 ? 0 : countParagraphs(body));
  let { order } = item;
  while (order !== limit) {
    const passed = paragraphs[step < 0 ? order - 1 : order];
    order += step;
    if (passed.trim() !== '') break;
  }
  attachments[index] = { ...item, order };
  return toFlow(body, attachments);
}
