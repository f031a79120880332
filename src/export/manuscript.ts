// An idea as export reads it, and the texts that must be measured before it can be paged.
import { toFlow, type Flow } from '../journal/stretches';
import type { Attachment, Idea } from '../types/model';
import { countCharacters } from '../utils/characters';
import {
  COLUMN_GAP,
  LAYOUTS,
  STYLES,
  type Face,
  type Layout,
  type Setup,
} from './styles';

const LONGEST_HEADLINE = 200;

export interface Manuscript extends Flow {
  title: string;
  createdAt: string;
  characters: number;
}

export interface Lettering {
  face: Face;
  size: number;
  lineHeight: number;
  bold?: boolean;
}

export interface Measure {
  texts: string[];
  lettering: Lettering;
  width: number;
}

export type TextRole = 'body' | 'title' | 'headline';
export type Measures = Record<TextRole, Measure>;
export type MeasuredTexts = Record<TextRole, string[][]>;

export function manuscriptOf(
  { title = '', body, createdAt }: Idea,
  attachments: Attachment[],
  interleave: boolean,
): Manuscript {
  const flow = toFlow(body, attachments);
  return {
    title: title.trim(),
    createdAt,
    characters: countCharacters(body),
    attachments: flow.attachments,
    stretches: interleave
      ? flow.stretches
      : [body, ...attachments.map(() => '')],
  };
}

export function measuresOf(
  { title, stretches }: Manuscript,
  setup: Pick<Setup, 'style' | 'layout' | 'fontSize'>,
): Measures {
  const { face, leading, headline, width: page } = STYLES[setup.style];
  const { left, right, columns = 1 }: Layout = LAYOUTS[setup.layout];
  const across = page - left - right;
  const width = (across - COLUMN_GAP * (columns - 1)) / columns;
  const size = setup.fontSize;
  const lineHeight = Math.round(size * leading);
  const large = Math.round(18 + size * 0.75);
  return {
    body: { texts: stretches, width, lettering: { face, size, lineHeight } },
    // The title keeps the body's line height, so that both sit on a ruled page's lines.
    title: {
      texts: [title],
      width,
      lettering: {
        face,
        size: Math.round(lineHeight * 0.76),
        lineHeight,
        bold: true,
      },
    },
    headline: {
      texts: [headline && title.length <= LONGEST_HEADLINE ? title : ''],
      width: across,
      lettering: {
        face,
        size: large,
        lineHeight: Math.round(large * 1.25),
        bold: true,
      },
    },
  };
}
