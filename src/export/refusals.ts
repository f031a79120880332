// The limits of an export, and the reasons that one is refused or fails.
import type { Attachment } from '../types/model';
import { STYLES, type StyleName } from './styles';

/** A PDF is assembled in memory. The longest body fits in this many newspaper pages. */
export const MOST_PAGES = 300;
const WARNED_SECONDS = 10 * 60;
const MOST_SECONDS = 30 * 60;

export type Problem =
  | 'noClips'
  | 'styleHasNoVideo'
  | 'tooLong'
  | 'needsPhone'
  | 'tooManyPages'
  | 'missing'
  | 'unreadable'
  | 'diskFull'
  | 'failed'
  | 'cancelled';

export class ExportError extends Error {
  constructor(
    readonly problem: Problem,
    /** The attachment at fault. */
    readonly attachment?: Attachment,
  ) {
    super(problem);
  }
}

export const isClip = ({ kind }: Attachment): boolean =>
  kind === 'audio' || kind === 'video';

export const lengthOf = (clips: { durationMs?: number }[]): number =>
  clips.reduce((sum, clip) => sum + (clip.durationMs ?? 0), 0);

/** Judged in whole seconds, as lengths are shown: an encoder's padding does not tip 30:00 over. */
export function judgeLength(ms: number): 'fine' | 'long' | 'tooLong' {
  const seconds = Math.round(ms / 1000);
  if (seconds > MOST_SECONDS) return 'tooLong';
  return seconds > WARNED_SECONDS ? 'long' : 'fine';
}

/** Why this idea cannot be a video in this style, if it cannot. */
export function videoBar(
  style: StyleName,
  attachments: Attachment[],
): Problem | undefined {
  const clips = attachments.filter(isClip);
  if (clips.length === 0) return 'noClips';
  if (!STYLES[style].video) return 'styleHasNoVideo';
  return judgeLength(lengthOf(clips)) === 'tooLong' ? 'tooLong' : undefined;
}
