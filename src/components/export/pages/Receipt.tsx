// A receipt: one slice of a till roll, with a shop's heading on the first and the totals on the last.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { dateLabel, timeLabel } from '../../../locales/dates';
import { Artwork } from './Artwork';
import { Print } from './Print';
import { scatter, serialOf, times, type BackdropProps } from './sheets';
import { Texture } from './Texture';

const MARGIN = 18;
const TEETH = 22;
const BARCODE_WIDTH = 170;

function barcode(seed: number, x: number, y: number): string {
  const random = scatter(seed);
  const thickness = (): number => 0.9 * (1 + Math.floor(random() ** 2 * 3.5));
  let path = '';
  for (let at = 0; at < BARCODE_WIDTH; at += thickness()) {
    const bar = thickness();
    path += `M${x + at} ${y}h${bar}v32h${-bar}z`;
    at += bar;
  }
  return path;
}

export const Receipt: React.FC<BackdropProps> = props => {
  const { t } = useTranslation();
  const { keepsake, leaf } = props;
  const { paper, ink, accent, trim, ground } = props.palette;
  const { createdAt, characters, attachments } = keepsake.manuscript;
  const { width, height, area, parts } = leaf;
  const ticket = keepsake.setup.layout === 'ticket';
  const head = parts.find(part => part.content.kind === 'head');
  const foot = parts.find(part => part.content.kind === 'foot');
  const across = width - MARGIN * 2;
  const top = head ? MARGIN : 0;
  const bottom = foot ? height - MARGIN : height;

  const tooth = across / TEETH;
  const torn = (y: number, inwards: number): string =>
    `M${MARGIN} ${y - inwards}v${inwards}${(ticket
      ? `h2a4 4 0 0 ${inwards > 0 ? 0 : 1} ${tooth - 4} 0h2`
      : `l${tooth / 2} ${inwards * 5}l${tooth / 2} ${inwards * -5}`
    ).repeat(TEETH)}v${-inwards}z`;
  const cuts = [
    ...(head ? [head.height - 14] : []),
    ...(foot ? [foot.y + 14] : []),
  ];
  const line = {
    x: area.x,
    width: area.width,
    face: 'till',
    size: 10,
    colour: ink,
  } as const;
  const row = (y: number, name: string, value: string, bold = false) => (
    <>
      <Print {...line} y={y} bold={bold} size={bold ? 13 : 10}>
        {name}
      </Print>
      <Print {...line} y={y} bold={bold} size={bold ? 13 : 10} align="right">
        {value}
      </Print>
    </>
  );
  return (
    <>
      <Artwork size={leaf}>
        <Rect width={width} height={height} fill={ground} />
        <Rect
          x={MARGIN}
          y={top}
          width={across}
          height={bottom - top}
          fill={paper}
        />
        <Texture
          x={MARGIN}
          y={top}
          width={across}
          height={bottom - top}
          material={keepsake.setup.material}
        />
        <G fill={ground}>
          {head && <Path d={torn(top, 1)} />}
          {foot && <Path d={torn(bottom, -1)} />}
          {ticket &&
            cuts.flatMap(y =>
              times(2, side => (
                <Circle
                  key={`${y} ${side}`}
                  cx={MARGIN + side * across}
                  cy={y}
                  r={8}
                />
              )),
            )}
        </G>
        <Path
          d={cuts.map(y => `M${area.x} ${y}h${area.width}`).join('')}
          stroke={ink}
          strokeWidth={0.8}
          strokeDasharray={[4, 3]}
        />
        {head && ticket && (
          <Rect
            x={area.x}
            y={48}
            width={area.width}
            height={32}
            fill={accent}
          />
        )}
        {foot && (
          <>
            <Path
              d={`M${area.x} ${foot.y + 59}h${area.width}m0 2.5h${-area.width}`}
              stroke={trim}
              strokeWidth={0.7}
            />
            <Path
              d={barcode(
                Date.parse(createdAt),
                (width - BARCODE_WIDTH) / 2,
                foot.y + 100,
              )}
              fill={ink}
            />
          </>
        )}
      </Artwork>
      {head && (
        <>
          <Print
            {...line}
            y={64}
            size={ticket ? 16 : 21}
            spacing={3}
            align="center"
            colour={ticket ? paper : accent}
            bold
          >
            {t(`exporting.page.${ticket ? 'ticket' : 'receipt'}`)}
          </Print>
          <Print {...line} y={ticket ? 94 : 88} size={9} align="center">
            {t('exporting.page.shop')}
          </Print>
          {row(119, dateLabel(createdAt), timeLabel(createdAt))}
        </>
      )}
      {foot && (
        <>
          {row(foot.y + 30, t('exporting.page.characters'), String(characters))}
          {row(
            foot.y + 45,
            t('exporting.page.enclosed'),
            String(attachments.length),
          )}
          {row(
            foot.y + 78,
            t('exporting.page.total'),
            t('exporting.page.priceless'),
            true,
          )}
          <Print {...line} y={foot.y + 141} size={8} spacing={3} align="center">
            {serialOf(createdAt)}
          </Print>
          <Print
            {...line}
            y={foot.y + 160}
            size={9}
            align="center"
            colour={accent}
          >
            {t('exporting.page.thanks')}
          </Print>
        </>
      )}
    </>
  );
};
