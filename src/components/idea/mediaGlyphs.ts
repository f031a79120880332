import type { MediaKind } from '../../types/model';
import type { GlyphName } from '../common/Glyph';

export const MEDIA_GLYPHS: Record<MediaKind, GlyphName> = {
  photo: 'image',
  video: 'videocam',
  audio: 'mic',
  file: 'document',
};

export const MEDIA_KINDS = Object.keys(MEDIA_GLYPHS) as MediaKind[];
