// A file, which opens in the viewer.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hue, TOUCH } from '../../constants/tokens';
import { useOpening } from '../../hooks/useOpening';
import { sizeInWords } from '../../utils/fileSize';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';
import { KIND_LOOKS, nameOf, type MediaProps } from './looks';
import { MediaRow, ROW_TEXT } from './MediaRow';

export const FileView: React.FC<MediaProps> = ({ attachment, accessory }) => {
  const { t } = useTranslation();
  const name = nameOf(attachment);
  const open = useOpening(attachment, name);
  // A long name is cut short, so its type is said again below it.
  const type = /\.(\w+)$/.exec(attachment.localPath)?.[1].toUpperCase();
  return (
    <MediaRow accessory={accessory}>
      <Tappable
        aria-label={t('media.openFile', { name })}
        onPress={open}
        style={styles.file}
      >
        <GlyphTile {...KIND_LOOKS.file} size={TOUCH} />
        <View style={styles.lines}>
          <Label variant="strong" numberOfLines={1} {...ROW_TEXT}>
            {name}
          </Label>
          <Label
            variant="detail"
            colour={hue.softInk}
            numberOfLines={1}
            {...ROW_TEXT}
          >
            {[type, sizeInWords(attachment.bytes)].filter(Boolean).join(' · ')}
          </Label>
        </View>
      </Tappable>
    </MediaRow>
  );
};

const styles = StyleSheet.create({
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1 },
});
