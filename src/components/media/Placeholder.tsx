// Stands where an attachment cannot be shown, and says why.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CABINET_SWATCHES, hue, TOUCH } from '../../constants/tokens';
import type { Attachment } from '../../types/model';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';
import { KIND_LOOKS, nameOf } from './looks';
import { MediaRow, ROW_TEXT } from './MediaRow';

interface Props {
  attachment: Attachment;
  why: string;
  accessory?: React.ReactNode;
}

export const Placeholder: React.FC<Props> = ({
  attachment,
  why,
  accessory,
}) => (
  <MediaRow testID="attachment-placeholder" accessory={accessory}>
    <GlyphTile
      glyph={KIND_LOOKS[attachment.kind].glyph}
      colour={CABINET_SWATCHES.slate}
      size={TOUCH}
    />
    <View accessible style={styles.lines}>
      <Label variant="control" numberOfLines={1} {...ROW_TEXT}>
        {nameOf(attachment)}
      </Label>
      <Label variant="caption" colour={hue.softInk} {...ROW_TEXT}>
        {why}
      </Label>
    </View>
  </MediaRow>
);

const styles = StyleSheet.create({ lines: { flex: 1 } });
