// The sheet that offers each way to add an attachment.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { CABINET_SWATCHES } from '../../constants/tokens';
import type { Attaching } from '../../hooks/useAttaching';
import { Sheet } from '../common/Sheet';
import { TileRow } from '../common/TileRow';
import { KIND_LOOKS } from './looks';

const CHOICES = [
  ['library', { ...KIND_LOOKS.photo, glyph: 'images' }],
  ['photo', { glyph: 'camera', colour: CABINET_SWATCHES.sky }],
  ['video', KIND_LOOKS.video],
  ['audio', KIND_LOOKS.audio],
  ['documents', KIND_LOOKS.file],
] as const;

interface Props {
  attaching: Attaching;
}

export const AttachSheet: React.FC<Props> = ({ attaching }) => {
  const { t } = useTranslation();
  return (
    <Sheet control={attaching.sheet} title={t('media.sheet')}>
      {CHOICES.map(([source, look]) => (
        <TileRow
          key={source}
          testID={`attach-${source}`}
          {...look}
          label={t(`media.sources.${source}`)}
          onPress={() => attaching.add(source)}
        />
      ))}
    </Sheet>
  );
};
