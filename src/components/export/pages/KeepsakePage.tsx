// One page, at its true size. The preview and the output both draw it.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Keepsake, Placed } from '../../../export/keepsake';
import { PALETTES } from '../../../export/palettes';
import {
  LAYOUTS,
  STYLES,
  type Layout,
  type StyleName,
} from '../../../export/styles';
import type { Attachment } from '../../../types/model';
import { MeasuredLines } from '../../common/MeasuredLines';
import { ArchiveCard } from './ArchiveCard';
import { Artwork } from './Artwork';
import { Calculator } from './Calculator';
import { at, PageLabel, PagePhoto, PageScreen } from './Enclosures';
import { Letter } from './Letter';
import { Newspaper } from './Newspaper';
import { Receipt } from './Receipt';
import { textStyleOf, type BackdropProps } from './sheets';

const BACKDROPS: Record<StyleName, React.FC<BackdropProps>> = {
  letter: Letter,
  receipt: Receipt,
  calculator: Calculator,
  newspaper: Newspaper,
  archiveCard: ArchiveCard,
};

interface Props {
  keepsake: Keepsake;
  index: number;
  /** Called for each photo once it is drawn, or cannot be. */
  onPhoto?: (photo: Attachment, drawn: boolean) => void;
  ref?: React.Ref<View>;
}

export const KeepsakePage: React.FC<Props> = React.memo(
  ({ keepsake, index, onPhoto, ref }) => {
    const { setup, measures, screen } = keepsake;
    const leaf = keepsake.leaves[index];
    const palette = PALETTES[setup.palette];
    const { centred }: Layout = LAYOUTS[setup.layout];
    const Backdrop = BACKDROPS[setup.style];

    const draw = (part: Placed, key: number): React.ReactNode => {
      const { content, lines = [] } = part;
      switch (content.kind) {
        case 'photo':
          return (
            <PagePhoto
              key={content.attachment.id}
              attachment={content.attachment}
              box={part}
              mat={STYLES[setup.style].mat}
              palette={palette}
              onSettled={drawn => onPhoto?.(content.attachment, drawn)}
            />
          );
        case 'label':
          return (
            <PageLabel
              key={key}
              attachment={content.attachment}
              box={part}
              lettering={measures.body.lettering}
              colour={palette.accent}
              centred={centred}
            />
          );
        case 'rule':
          return (
            <View key={key} style={at(part)}>
              <Artwork size={part}>
                <Path
                  d={`M0 ${part.height / 2}h${part.width}`}
                  stroke={palette.ink}
                  strokeOpacity={0.6}
                  strokeDasharray={[1, 3]}
                />
              </Artwork>
            </View>
          );
        case 'head':
        case 'foot':
          return null;
        default:
          return (
            <MeasuredLines
              key={key}
              testID={`page-${content.kind}`}
              lines={lines}
              width={part.width}
              centred={centred || content.kind === 'headline'}
              style={[
                textStyleOf(measures[content.kind].lettering),
                styles.placed,
                { left: part.x, top: part.y, color: palette.ink },
              ]}
            />
          );
      }
    };

    return (
      <View
        ref={ref}
        testID="keepsake-page"
        collapsable={false}
        style={[
          styles.page,
          {
            width: leaf.width,
            height: leaf.height,
            backgroundColor: palette.paper,
          },
        ]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Backdrop
            keepsake={keepsake}
            leaf={leaf}
            number={index + 1}
            palette={palette}
          />
        </View>
        {screen && <PageScreen box={screen} />}
        {leaf.parts.map(draw)}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  placed: { position: 'absolute' },
});
