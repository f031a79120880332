// A letter: stationery with a stamp and a postmark, edged for air mail or ruled.
import { format } from 'date-fns/format';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../../export/palettes';
import { dateLabel } from '../../../locales/dates';
import { Artwork } from './Artwork';
import { HULL, SAILS } from './Engraving';
import { Print } from './Print';
import { rulesOf, times, type BackdropProps } from './sheets';
import { Texture } from './Texture';

const EDGE = 9;
const STRIPE = 17;
const STAMP = { x: 272, y: 30, width: 54, height: 66 };
const MARK = { x: 250, y: 76 };

/** A stamp of a sailing boat, with its perforation, under a postmark. */
const Stamp: React.FC<Palette> = ({ accent, trim, ground, ink }) => {
  const bites = (count: number, dx: number, dy: number): string =>
    `l${dx} ${dy}a2 2 0 0 0 ${dx * 4} ${dy * 4}l${dx} ${dy}`.repeat(count);
  const outline = `M0 0${bites(9, 1, 0)}${bites(11, 0, 1)}${bites(9, -1, 0)}${bites(11, 0, -1)}z`;
  const swell = (y: number): string => `M7 ${y}q2.5-3 5 0${'t5 0'.repeat(7)}`;
  return (
    <>
      <G transform={`translate(${STAMP.x} ${STAMP.y}) rotate(3)`}>
        <Path d={outline} transform="translate(0.5 1)" opacity={0.2} />
        <Path d={outline} fill="#FFFEFA" />
        <Rect x={6} y={6} width={42} height={54} fill={ground} />
        <G transform="translate(26 37.5) scale(0.58)">
          <Path d={SAILS} fill={accent} />
          <Path d={HULL} fill={ink} />
        </G>
        <Rect x={6} y={40} width={42} height={20} fill={trim} />
        <Path
          d={[45, 50, 55].map(swell).join('')}
          fill="none"
          stroke="#FFFEFA"
          strokeWidth={0.7}
        />
      </G>
      <G
        transform={`translate(${MARK.x} ${MARK.y}) rotate(-12)`}
        fill="none"
        stroke={ink}
        strokeOpacity={0.5}
        strokeWidth={0.8}
      >
        <Circle r={26} />
        <Circle r={23} strokeWidth={0.4} />
        <Path
          d={times(
            3,
            row => `M27 ${10 + row * 6}q7-5 14 0t14 0t14 0t14 0`,
          ).join('')}
        />
      </G>
    </>
  );
};

export const Letter: React.FC<BackdropProps> = props => {
  const { t } = useTranslation();
  const { keepsake, leaf, number, palette } = props;
  const { paper, ink, accent, trim } = palette;
  const { width, height, area } = leaf;
  const { createdAt } = keepsake.manuscript;
  const airmail = keepsake.setup.layout === 'airmail';
  const count = keepsake.leaves.length;
  const headed = number === 1 || keepsake.screen !== undefined;
  const stripes = (first: number): string =>
    times(
      (width + height) / STRIPE / 4 + 1,
      at =>
        `M${(at * 4 + first) * STRIPE} 0h${STRIPE * 1.3}l${-height} ${height}h${-STRIPE * 1.3}z`,
    ).join('');
  const framed = (inset: number) => ({
    x: inset,
    y: inset,
    width: width - inset * 2,
    height: height - inset * 2,
  });
  const postmark = {
    x: MARK.x - 24,
    width: 48,
    face: 'till',
    align: 'center',
    colour: `${ink}B8`,
    turn: -12,
  } as const;
  return (
    <>
      <Artwork size={leaf}>
        <Rect width={width} height={height} fill={paper} />
        {airmail ? (
          <>
            <Path d={stripes(0)} fill={accent} />
            <Path d={stripes(2)} fill={trim} />
            <Rect {...framed(EDGE)} fill={paper} />
          </>
        ) : (
          <G fill="none" stroke={accent}>
            <Rect {...framed(14)} strokeWidth={1.6} />
            <Rect {...framed(18)} strokeWidth={0.5} />
            <Path d={rulesOf(props)} strokeWidth={0.5} strokeOpacity={0.45} />
          </G>
        )}
        <Texture {...framed(0)} material={keepsake.setup.material} />
        {headed && <Stamp {...palette} />}
        {count === 1 && (
          <Path
            d={`M${width / 2} ${height - 38}l3 3-3 3-3-3zm-34 2.8h26v.4h-26zm42 0h26v.4h-26z`}
            fill={accent}
          />
        )}
      </Artwork>
      {headed && (
        <>
          <Print
            x={area.x}
            y={54}
            width={180}
            size={7.5}
            spacing={2.2}
            face="book"
            colour={accent}
          >
            {t(`exporting.page.${airmail ? 'airmail' : 'letter'}`)}
          </Print>
          <Print {...postmark} x={postmark.x - 1} y={MARK.y - 5} size={9} bold>
            {format(createdAt, 'MM·dd')}
          </Print>
          <Print {...postmark} x={postmark.x + 1} y={MARK.y + 6} size={7.5}>
            {format(createdAt, 'yyyy')}
          </Print>
        </>
      )}
      <Print
        x={area.x}
        y={headed ? 78 : 42}
        width={180}
        size={headed ? 21 : 13}
        face="script"
        colour={headed ? ink : accent}
      >
        {dateLabel(createdAt)}
      </Print>
      {count > 1 && (
        <Print
          x={0}
          y={height - 35}
          width={width}
          size={9}
          face="book"
          align="center"
          colour={accent}
        >
          {`—  ${number} / ${count}  —`}
        </Print>
      )}
    </>
  );
};
