// What a backup may ask of the phone's memory and disk.
import type { Files } from '../types/storage';
import { refuse } from './refusal';

/** The JSON file is read as one string, and the longest that Hermes holds is a little over this. */
const MOST_JSON_BYTES = 250_000_000;
/** Left free, so that ideas can still be saved. */
const HEADROOM_BYTES = 20_000_000;

export const totalBytes = (files: readonly { bytes: number }[]): number =>
  files.reduce((sum, { bytes }) => sum + bytes, 0);

export function requireReadable(jsonBytes: number): void {
  if (jsonBytes > MOST_JSON_BYTES)
    refuse({ reason: 'tooMuchText', most: MOST_JSON_BYTES });
}

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const needed = bytes + HEADROOM_BYTES;
  const free = await files.freeSpace();
  if (free < needed) refuse({ reason: 'noSpace', needed, free });
}
