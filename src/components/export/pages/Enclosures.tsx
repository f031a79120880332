// An idea's media on a page: a photo, a labelled line for anything else, and the screen that video plays on.
import React, { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  fitted,
  PHOTO_MARGIN,
  shapeOf,
  type Box,
} from '../../../export/keepsake';
import type { Lettering } from '../../../export/manuscript';
import type { Palette } from '../../../export/palettes';
import { useFileUri } from '../../../hooks/useFileUri';
import type { Attachment } from '../../../types/model';
import { clockFace } from '../../../utils/duration';
import { textStyleOf } from './sheets';

const SIGNS = {
  audio: 'M2 7v2M5 4v8M8 2v12M11 5v6M14 7v2',
  video: 'M4 2.5v11l9-5.5z',
  file: 'M3.5 1.5h6l3 3v10h-9zM9 2v3h3',
  photo: 'M1.5 3h13v10h-13zM2 12l4-5 3 4 2-2 3 3',
};

/** A label is at least this many of its font size wide: room for a sign and "Recording · 29:59". */
const LABEL_EMS = 13;

export const at = ({ x, y, width, height }: Box): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

interface SignProps {
  kind: Attachment['kind'];
  size: number;
  colour: string;
}

const Sign: React.FC<SignProps> = ({ kind, size, colour }) => (
  <Svg width={size} height={size} viewBox="0 0 16 16" style={styles.sign}>
    <Path
      d={SIGNS[kind]}
      fill="none"
      stroke={colour}
      strokeWidth={1.3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

interface PhotoProps {
  attachment: Attachment;
  box: Box;
  mat?: number;
  palette: Palette;
  /** Whether the photo is drawn, once that is known. */
  onSettled?: (drawn: boolean) => void;
}

export const PagePhoto: React.FC<PhotoProps> = ({
  attachment,
  box,
  mat = 0,
  palette,
  onSettled,
}) => {
  const { t } = useTranslation();
  const uri = useFileUri(attachment);
  const [loaded, setLoaded] = useState<boolean>();
  const drawn = uri === null ? false : loaded;
  const settle = useEffectEvent((outcome: boolean) => onSettled?.(outcome));
  useEffect(() => {
    if (drawn !== undefined) settle(drawn);
  }, [drawn]);

  const inner = fitted(shapeOf(attachment), {
    x: box.x + mat,
    y: box.y + mat + PHOTO_MARGIN / 2,
    width: box.width - mat * 2,
    height: box.height - mat * 2 - PHOTO_MARGIN,
  });
  const outer = {
    x: inner.x - mat,
    y: inner.y - mat,
    width: inner.width + mat * 2,
    height: inner.height + mat * 2,
  };
  if (drawn === false)
    return (
      <View
        style={[
          at(outer),
          styles.centred,
          { backgroundColor: `${palette.ink}1F` },
        ]}
      >
        <Sign kind="photo" size={32} colour={palette.ink} />
      </View>
    );
  return (
    <View style={[at(outer), mat > 0 && styles.mat, { padding: mat }]}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={t('common.kinds.photo')}
          resizeMode="contain"
          onLoad={() => setLoaded(true)}
          onError={() => setLoaded(false)}
          style={styles.fill}
        />
      )}
    </View>
  );
};

interface LabelProps {
  attachment: Attachment;
  box: Box;
  lettering: Lettering;
  colour: string;
  centred?: boolean;
}

export const PageLabel: React.FC<LabelProps> = ({
  attachment,
  box,
  lettering,
  colour,
  centred,
}) => {
  const { t } = useTranslation();
  const { kind, name, durationMs } = attachment;
  const detail = durationMs === undefined ? name : clockFace(durationMs);
  const size = Math.round(
    Math.min(lettering.size * 0.85, box.width / LABEL_EMS),
  );
  return (
    <View style={[at(box), styles.label, centred && styles.centred]}>
      <Sign kind={kind} size={size} colour={colour} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={[
          textStyleOf({ ...lettering, size }),
          styles.words,
          { color: colour },
        ]}
      >
        {[t(`common.kinds.${kind}`), detail].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
};

/** ffmpeg lays the idea's videos over this. It stays in view while a recording plays. */
export const PageScreen: React.FC<{ box: Box }> = ({ box }) => (
  <View testID="page-screen" style={[at(box), styles.centred, styles.screen]}>
    <Sign
      kind="audio"
      size={Math.min(44, box.width, box.height)}
      colour="#E9E6DF"
    />
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  mat: {
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.28)',
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sign: { flexShrink: 0 },
  words: { flexShrink: 1 },
  screen: { backgroundColor: '#16171A' },
});
