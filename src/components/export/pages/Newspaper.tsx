// A newspaper: a masthead and a dateline on the front page, a running head inside, and ruled columns.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { dateLabel } from '../../../locales/dates';
import { Artwork } from './Artwork';
import { Engraving } from './Engraving';
import { Print } from './Print';
import { serialOf, type BackdropProps } from './sheets';
import { Texture } from './Texture';

const MARGIN = 28;
const ENGRAVING_LEAST = 100;
const DIAMOND = 'l4 4-4 4-4-4z';

export const Newspaper: React.FC<BackdropProps> = props => {
  const { t } = useTranslation();
  const { keepsake, leaf, number } = props;
  const { paper, ink, accent, trim } = props.palette;
  const { width, height, area, parts } = leaf;
  const { createdAt } = keepsake.manuscript;
  const front = number === 1;
  const last = number === keepsake.leaves.length;
  const across = width - MARGIN * 2;
  const rule = (y: number): string => `M${MARGIN} ${y}h${across}`;
  const end = Math.max(area.y, ...parts.map(part => part.y + part.height));
  const spare = height - 46 - (end + 16);
  const small = {
    x: MARGIN,
    width: across,
    size: 8.5,
    face: 'news',
    colour: ink,
  } as const;
  const dateline = front ? 121 : 38;
  return (
    <>
      <Artwork size={leaf}>
        <Rect width={width} height={height} fill={paper} />
        <Texture
          x={0}
          y={0}
          width={width}
          height={height}
          material={keepsake.setup.material}
        />
        {front && (
          <Rect x={MARGIN} y={22} width={62} height={16} fill={accent} />
        )}
        <G stroke={trim}>
          <Path d={rule(front ? 109 : 49)} strokeWidth={2.4} />
          <Path
            d={
              rule(front ? 132 : 53) +
              (front ? rule(42) : '') +
              rule(height - 36)
            }
            strokeWidth={0.6}
          />
          {parts[0]?.content.kind === 'headline' && (
            <Path
              d={`M${area.x} ${area.y - 12}h${area.width}`}
              strokeWidth={0.6}
            />
          )}
          {keepsake.setup.layout === 'columns' ? (
            <Path d={`M${width / 2} ${area.y}V${end}`} strokeWidth={0.4} />
          ) : (
            <Path
              d={`M${MARGIN} ${dateline + 25}V${height - 46}M${width - MARGIN} ${dateline + 25}V${height - 46}`}
              strokeWidth={0.4}
            />
          )}
        </G>
        {last && spare >= ENGRAVING_LEAST && (
          <Engraving
            box={{ x: area.x, y: end + 16, width: area.width, height: spare }}
            palette={props.palette}
          />
        )}
        {last && spare >= 16 && spare < ENGRAVING_LEAST && (
          <Path
            d={`M${width / 2 - 16} ${end + 18}${DIAMOND}m16 0${DIAMOND}m16 0${DIAMOND}`}
            fill={accent}
          />
        )}
      </Artwork>
      {front ? (
        <>
          <Print
            {...small}
            y={30}
            width={62}
            align="center"
            spacing={1.5}
            colour={paper}
            bold
          >
            {t('exporting.page.extra')}
          </Print>
          <Print {...small} y={30} align="right">
            {t('exporting.page.motto')}
          </Print>
          <Print
            {...small}
            y={79}
            size={44}
            face="masthead"
            align="center"
            bold
          >
            {t('exporting.page.masthead')}
          </Print>
        </>
      ) : null}
      <Print {...small} y={dateline}>
        {dateLabel(createdAt)}
      </Print>
      {front ? (
        <Print {...small} y={dateline} align="center" spacing={1.5} bold>
          {t('exporting.page.edition')}
        </Print>
      ) : (
        <Print
          {...small}
          y={dateline - 2}
          size={16}
          face="masthead"
          align="center"
          bold
        >
          {t('exporting.page.masthead')}
        </Print>
      )}
      <Print {...small} y={dateline} align="right">
        {t('exporting.page.serial', { serial: serialOf(createdAt) })}
      </Print>
      <Print {...small} y={height - 25}>
        {t('exporting.page.folio', { number })}
      </Print>
      {!last && (
        <Print {...small} y={height - 25} align="right" colour={accent}>
          {t('exporting.page.continued', { number: number + 1 })}
        </Print>
      )}
    </>
  );
};
