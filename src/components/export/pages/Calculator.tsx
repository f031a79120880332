// A pocket calculator with the idea on its display, and the idea's date in seven-segment figures.
import { format } from 'date-fns/format';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { LAYOUTS } from '../../../export/styles';
import { Artwork } from './Artwork';
import { Print } from './Print';
import { times, type BackdropProps } from './sheets';
import { Texture } from './Texture';

const KEYPADS = {
  pocket: ['7 8 9 ÷ AC', '4 5 6 × %', '1 2 3 − √', '0 00 · + ='],
  tall: ['AC ÷ × + ='],
};
const KEY = { left: 22, width: 56, height: 39, across: 65, down: 48 };
const KEY_FACE = '#F7F4EC';
const KEY_INK = '#26272B';

/** The seven strokes of a figure, clockwise from the top, then the middle. */
const SEGMENTS = [
  'M2 0h6',
  'M10 2v6',
  'M10 12v6',
  'M2 20h6',
  'M0 12v6',
  'M0 2v6',
  'M2 10h6',
];
const LIT = '012345 12 01346 01236 1256 02356 023456 012 0123456 012356'.split(
  ' ',
);

const Figures: React.FC<{ text: string; colour: string }> = ({
  text,
  colour,
}) =>
  [...text].map((figure, index) => (
    <G
      key={index}
      transform={`translate(${163 + index * 16} 90) skewX(-5)`}
      stroke={colour}
      strokeWidth={2.2}
      strokeLinecap="round"
    >
      <Path d={SEGMENTS.join('')} strokeOpacity={0.07} />
      <Path
        d={[...(LIT[Number(figure)] ?? '6')]
          .map(at => SEGMENTS[Number(at)])
          .join('')}
      />
    </G>
  ));

export const Calculator: React.FC<BackdropProps> = props => {
  const { t } = useTranslation();
  const { keepsake, leaf, number } = props;
  const { paper, ink, accent, trim, ground } = props.palette;
  const { width, height, area } = leaf;
  const layout = keepsake.setup.layout === 'tall' ? 'tall' : 'pocket';
  const foot = height - LAYOUTS[layout].bottom + 8;
  const glass = { x: 31, y: 78, width: width - 62, height: foot - 78, rx: 5 };
  const keys = KEYPADS[layout].flatMap((row, down) =>
    row.split(' ').map((label, across) => {
      const figure = /[\d·]/.test(label);
      const loud = label === 'AC' || label === '=';
      return {
        label,
        x: KEY.left + across * KEY.across,
        y: foot + 28 + down * KEY.down,
        fill: figure ? KEY_FACE : loud ? accent : trim,
        colour: figure ? KEY_INK : loud ? paper : KEY_FACE,
      };
    }),
  );
  const cap = { width: KEY.width, height: KEY.height, rx: 9 };
  const shell = { x: 6, y: 6, width: width - 12, height: height - 14, rx: 26 };
  return (
    <>
      <Artwork size={leaf}>
        <Rect width={width} height={height} fill={ground} />
        <Texture
          x={0}
          y={0}
          width={width}
          height={height}
          material={keepsake.setup.material}
        />
        <Rect
          {...shell}
          y={7.5}
          fill="none"
          stroke="#FFF"
          strokeOpacity={0.35}
        />
        <Rect
          {...shell}
          fill="none"
          stroke="#000"
          strokeOpacity={0.3}
          strokeWidth={1.5}
        />
        <Rect
          x={22}
          y={22}
          width={width - 44}
          height={foot - 13}
          rx={13}
          fill="#1D1E21"
        />
        <Rect x={219} y={36} width={110} height={28} rx={3} fill="#4A2F27" />
        <Path
          d={times(3, cell => `M${246.5 + cell * 27.5} 36v28`).join('')}
          stroke="#8B6656"
          strokeWidth={0.6}
        />
        <Path d="M236 36h30l-16 28h-30z" fill="#FFF" opacity={0.06} />
        <Rect {...glass} fill={paper} stroke="#FFF" strokeOpacity={0.15} />
        <Rect {...glass} height={4} rx={2} opacity={0.18} />
        <Path d="M190 78h80L31 317v-80z" fill="#FFF" opacity={0.05} />
        <Figures
          text={format(keepsake.manuscript.createdAt, 'yyyy-MM-dd')}
          colour={ink}
        />
        <Path
          d={`M${area.x} 118.5h${area.width}`}
          stroke={ink}
          strokeOpacity={0.35}
          strokeWidth={0.6}
        />
        {keys.map(({ label, x, y, fill }) => (
          <G key={label} transform={`translate(${x} ${y})`}>
            <Rect {...cap} y={3} opacity={0.38} />
            <Rect {...cap} fill={fill} />
            <Path
              d={`M7 1.5h${KEY.width - 14}`}
              stroke="#FFF"
              strokeOpacity={0.35}
              strokeLinecap="round"
            />
          </G>
        ))}
      </Artwork>
      <Print
        x={36}
        y={44}
        width={170}
        size={15}
        spacing={2.5}
        face="keys"
        colour={KEY_FACE}
        bold
      >
        {`IDEA-${format(keepsake.manuscript.createdAt, 'MMdd')}`}
      </Print>
      <Print
        x={36}
        y={61}
        width={180}
        size={6.5}
        spacing={1.2}
        face="keys"
        colour="#B9BBC0"
      >
        {t('exporting.page.machine')}
      </Print>
      <Print
        x={area.x}
        y={101}
        width={110}
        size={9}
        face="till"
        colour={ink}
        bold
      >
        {`M  ${number}/${keepsake.leaves.length}`}
      </Print>
      {keys.map(({ label, x, y, colour }) => (
        <Print
          key={label}
          x={x}
          y={y + KEY.height / 2}
          width={KEY.width}
          size={label === 'AC' ? 15 : 19}
          face="keys"
          align="center"
          colour={colour}
          bold
        >
          {label}
        </Print>
      ))}
    </>
  );
};
