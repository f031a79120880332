// An idea as the Editor shows it, and as it is saved.
import type { Attachment } from '../types/model';
import { spliced, type Range, type Splice } from './splice';
import { fromFlow, toFlow, type Flow } from './stretches';

/** The title, or the index of a stretch of the body. */
export type Field = 'title' | number;

export interface Caret extends Range {
  field: Field;
}

export interface DraftContent {
  title: string;
  body: string;
  attachments: Attachment[];
  cabinetId?: string;
  favourite: boolean;
}

export interface DraftView extends Flow, Omit<DraftContent, 'body'> {
  caret?: Caret;
  /** The last change was refused for making the text too long. */
  tooLong?: boolean;
}

export const isBlank = ({ title, body, attachments }: DraftContent): boolean =>
  attachments.length === 0 && title.trim() === '' && body.trim() === '';

export const viewOf = ({ body, ...rest }: DraftContent): DraftView => ({
  ...rest,
  ...toFlow(body, rest.attachments),
});

export const textIn = (view: DraftView, field: Field): string =>
  // A field can outlive its stretch by one render.
  field === 'title' ? view.title : (view.stretches[field] ?? '');

export function withSplice(
  view: DraftView,
  field: Field,
  splice: Splice,
): DraftView {
  const text = spliced(textIn(view, field), splice);
  if (field === 'title') return { ...view, title: text };
  return {
    ...view,
    stretches: view.stretches.map((stretch, index) =>
      index === field ? text : stretch,
    ),
  };
}

export const placesOf = ({ attachments }: DraftContent): string =>
  attachments.map(({ id, order }) => `${id}@${order}`).join();

// The keyboard's own dictation can leave its placeholder character behind.
const clean = (text: string): string => text.replace(/\uFFFC/g, '');

export function contentOf(view: DraftView): DraftContent {
  const { body, attachments } = fromFlow({
    ...view,
    stretches: view.stretches.map(clean),
  });
  return {
    title: clean(view.title),
    body,
    attachments,
    cabinetId: view.cabinetId,
    favourite: view.favourite,
  };
}
