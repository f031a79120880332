/** A 12-megapixel photo keeps its size, and a long screenshot stays readable. */
export const PHOTO_FORMAT = {
  maxWidth: 4096,
  maxHeight: 16_384,
  quality: 0.9,
} as const;
/** How often the recorder and the player report. */
export const SOUND_TICK_MS = 100;
export const UNKNOWN_MIME = 'application/octet-stream';
