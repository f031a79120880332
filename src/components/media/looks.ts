// What the views of each kind of attachment share.
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CABINET_SWATCHES, corner, gap } from '../../constants/tokens';
import type { Attachment, MediaKind } from '../../types/model';
import type { GlyphName } from '../common/Glyph';

export interface MediaProps {
  attachment: Attachment;
  /** Undefined while the file is being looked for. */
  uri?: string;
  /** The height of the box that it has to fit, if there is one. */
  height?: number;
  /** A button at its corner or its end. */
  accessory?: ReactNode;
}

export const KIND_LOOKS: Record<
  MediaKind,
  { glyph: GlyphName; colour: string }
> = {
  photo: { glyph: 'image', colour: CABINET_SWATCHES.indigo },
  video: { glyph: 'videocam', colour: CABINET_SWATCHES.violet },
  audio: { glyph: 'mic', colour: CABINET_SWATCHES.red },
  file: { glyph: 'document-text', colour: CABINET_SWATCHES.teal },
};

export const nameOf = ({ kind, name }: Attachment): string =>
  kind === 'file' && name ? name : i18next.t(`common.kinds.${kind}`);

/** Neither taller than a phone's own portrait photo, nor too thin to tap. */
const NARROWEST = 3 / 4;
const WIDEST = 3;

/** The width over the height of the box for a photo or a video of the given shape. */
export const ratioOf = ({
  width,
  height,
}: Pick<Attachment, 'width' | 'height'>): number =>
  width && height
    ? Math.min(WIDEST, Math.max(NARROWEST, width / height))
    : 16 / 9;

export const mediaStyles = StyleSheet.create({
  frame: { width: '100%', borderRadius: corner.m, overflow: 'hidden' },
  filling: { flex: 1 },
  corner: { position: 'absolute', top: gap.xs, right: gap.xs },
});
