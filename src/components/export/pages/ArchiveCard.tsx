// An archive card: tabbed, typed and stamped, as in a library's catalogue or a dossier.
import { format } from 'date-fns/format';
import React, { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { dateLabel, timeLabel } from '../../../locales/dates';
import { Artwork } from './Artwork';
import { Print } from './Print';
import { rulesOf, serialOf, type BackdropProps } from './sheets';
import { Texture } from './Texture';

const CARD = { x: 16, y: 14, width: 448, height: 330 };
const OUTLINE = 'M16 36V22q0-8 8-8h128q6 0 8 5l6 13q2 4 7 4h291v308H16z';
const CLIP = 'M0 14v30a5 5 0 0 0 10 0V7a7 7 0 0 0-14 0v40';
const FIELDS = { x: 42, y: 54, height: 40, edges: [0, 126, 252, 324] };
const SEAL = { width: 92, height: 28, turn: -5 };

export const ArchiveCard: React.FC<BackdropProps> = props => {
  const { t } = useTranslation();
  const id = useId();
  const { keepsake, leaf, number } = props;
  const { paper, ink, accent, trim, ground } = props.palette;
  const { createdAt, characters } = keepsake.manuscript;
  const { width, height, area } = leaf;
  const dossier = keepsake.setup.layout === 'dossier';
  const sheet = `${number} / ${keepsake.leaves.length}`;
  const seal = dossier ? { x: 344, y: 310 } : { x: 352, y: 46 };
  const typed = {
    width: 130,
    size: 11,
    face: 'typewriter',
    colour: ink,
  } as const;
  const fields = [
    [t('exporting.page.date'), dateLabel(createdAt)],
    [t('exporting.page.time'), timeLabel(createdAt)],
    [t('exporting.page.length'), String(characters)],
    [t('exporting.page.card'), sheet],
  ];
  return (
    <>
      <Artwork size={leaf}>
        <Rect width={width} height={height} fill={ground} />
        <Path
          d="M20 30h216l5-9q2-4 7-4h90q5 0 7 4l5 9h110v300H20z"
          fill={paper}
          opacity={0.45}
        />
        <Path d={OUTLINE} transform="translate(1 3)" opacity={0.3} />
        <Path d={OUTLINE} fill={paper} />
        <Defs>
          <ClipPath id={id}>
            <Path d={OUTLINE} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id})`}>
          <Texture {...CARD} material={keepsake.setup.material} />
        </G>
        {dossier ? (
          <G fill="none" stroke={ink} strokeWidth={0.7}>
            <Rect
              x={FIELDS.x}
              y={FIELDS.y}
              width={area.width}
              height={FIELDS.height}
            />
            <Path
              d={FIELDS.edges
                .map(edge => `M${FIELDS.x + edge} ${FIELDS.y}v${FIELDS.height}`)
                .join('')}
            />
            <Path d={rulesOf(props)} stroke={trim} strokeDasharray={[1, 2]} />
            <G transform="translate(444 22) rotate(8)" strokeLinecap="round">
              <Path
                d={CLIP}
                transform="translate(1 1)"
                stroke="#000"
                strokeOpacity={0.25}
                strokeWidth={2}
              />
              <Path d={CLIP} stroke="#A9AEB6" strokeWidth={1.8} />
            </G>
          </G>
        ) : (
          <G strokeWidth={0.7}>
            <Path
              d={rulesOf(props, CARD.x, CARD.x + CARD.width)}
              stroke={trim}
              strokeOpacity={0.6}
            />
            <Path d="M16 84h448m0 3H16M94 36v308" stroke={accent} />
            <Circle
              cx={width / 2}
              cy={322}
              r={9}
              fill={ground}
              stroke="#000"
              strokeOpacity={0.3}
              strokeWidth={1.5}
            />
          </G>
        )}
        <G
          transform={`translate(${seal.x} ${seal.y}) rotate(${SEAL.turn} ${SEAL.width / 2} ${SEAL.height / 2})`}
          fill="none"
          stroke={accent}
          strokeOpacity={0.85}
        >
          <Rect
            width={SEAL.width}
            height={SEAL.height}
            rx={4}
            strokeWidth={1.8}
          />
          <Rect
            x={3}
            y={3}
            width={SEAL.width - 6}
            height={SEAL.height - 6}
            rx={2}
            strokeWidth={0.5}
          />
        </G>
      </Artwork>
      <Print {...typed} x={28} y={27} size={10} bold>
        {t('exporting.page.serial', { serial: serialOf(createdAt) })}
      </Print>
      <Print
        {...typed}
        x={seal.x}
        y={seal.y + SEAL.height / 2}
        width={SEAL.width}
        size={12}
        spacing={1.5}
        turn={SEAL.turn}
        align="center"
        colour={accent}
        bold
      >
        {t('exporting.page.filed')}
      </Print>
      {dossier ? (
        fields.map(([name, value], index) => {
          const x = FIELDS.x + FIELDS.edges[index] + 7;
          return (
            <React.Fragment key={name}>
              <Print
                {...typed}
                x={x}
                y={FIELDS.y + 10}
                size={7}
                spacing={1}
                colour={accent}
                bold
              >
                {name}
              </Print>
              <Print {...typed} x={x} y={FIELDS.y + 27} size={10}>
                {value}
              </Print>
            </React.Fragment>
          );
        })
      ) : (
        <>
          <Print {...typed} x={30} y={56} bold>
            {format(createdAt, 'yyyy')}
          </Print>
          <Print {...typed} x={30} y={70} bold>
            {format(createdAt, '.MMdd')}
          </Print>
          <Print
            {...typed}
            x={area.x}
            y={55}
            width={230}
            size={7.5}
            spacing={1.8}
            colour={accent}
            bold
          >
            {t('exporting.page.catalogue')}
          </Print>
          <Print {...typed} x={area.x} y={70} width={230}>
            {`${dateLabel(createdAt)}  ${timeLabel(createdAt)}`}
          </Print>
          <Print {...typed} x={310} y={323} size={9} align="right">
            {sheet}
          </Print>
        </>
      )}
    </>
  );
};
