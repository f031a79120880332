// The materials, drawn as faint light and shade over any colour.
import React, { useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Box } from '../../../export/keepsake';
import type { Material } from '../../../export/styles';
import type { Size } from '../../../types/rendering';
import { scatter, times } from './sheets';

const LIGHT = '#FFFFFF';
const SHADE = '#000000';
const TEA = '#8A5A1E';

type Grain = React.FC<Size & { id: string }>;

const stroke = (d: string, colour: string, opacity: number, width = 0.5) => (
  <Path
    d={d}
    fill="none"
    stroke={colour}
    strokeOpacity={opacity}
    strokeWidth={width}
    strokeLinecap="round"
  />
);

/** One short stroke for each `area` square points, reaching up to `dx` across and `dy` down. */
function flecks(size: Size, seed: number, area: number, dx: number, dy = dx) {
  const random = scatter(seed);
  const within = (length: number): number => 2 + random() * (length - 4);
  return times((size.width * size.height) / area, () => {
    const [x, y] = [within(size.width), within(size.height)];
    const across = Math.min(random() * dx, size.width - x);
    const down = Math.min((random() - 0.3) * dy, size.height - y);
    return `M${x.toFixed(1)} ${y.toFixed(1)}l${across.toFixed(1)} ${down.toFixed(1)}`;
  }).join('');
}

const Fibres: React.FC<Size> = size => (
  <>
    {stroke(flecks(size, 11, 420, 5), TEA, 0.13, 0.35)}
    {stroke(flecks(size, 12, 420, 6), LIGHT, 0.22, 0.4)}
  </>
);

const Foxing: Grain = ({ id, ...size }) => (
  <>
    <Defs>
      <RadialGradient id={id} cx="50%" cy="50%" r="72%">
        <Stop offset="0.35" stopColor={TEA} stopOpacity={0.04} />
        <Stop offset="0.7" stopColor={TEA} stopOpacity={0.09} />
        <Stop offset="1" stopColor={TEA} stopOpacity={0.22} />
      </RadialGradient>
    </Defs>
    <Rect {...size} fill={`url(#${id})`} />
    {stroke(flecks(size, 13, 9000, 1.5), TEA, 0.08, 5)}
    {stroke(flecks(size, 14, 2500, 0.6), TEA, 0.2, 1.3)}
    <Fibres {...size} />
  </>
);

const GRAINS: Record<Material, Grain> = {
  laid: ({ width, height }) => (
    <>
      {stroke(
        times(height / 2.5, row => `M0 ${row * 2.5}h${width}`).join(''),
        TEA,
        0.05,
        0.8,
      )}
      {stroke(
        times(width / 45, at => `M${22 + at * 45} 0v${height}`).join(''),
        LIGHT,
        0.4,
        1,
      )}
      <Fibres width={width} height={height} />
    </>
  ),
  folded: ({ width, height, id }) => (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SHADE} stopOpacity={0} />
          <Stop offset="0.49" stopColor={SHADE} stopOpacity={0.03} />
          <Stop offset="0.5" stopColor={SHADE} stopOpacity={0.08} />
          <Stop offset="0.505" stopColor={LIGHT} stopOpacity={0.28} />
          <Stop offset="1" stopColor={LIGHT} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[1, 2].map(third => (
        <Rect
          key={third}
          y={(height * third) / 3 - 60}
          width={width}
          height={120}
          fill={`url(#${id})`}
        />
      ))}
      <Fibres width={width} height={height} />
    </>
  ),
  // Upright streaks alone, so that the slices of a strip join without a seam.
  thermal: ({ width, height }) => {
    const random = scatter(15);
    const streaks = (count: number): string =>
      times(count, () => `M${8 + random() * (width - 16)} 0v${height}`).join(
        '',
      );
    return (
      <>
        {stroke(streaks(40), SHADE, 0.016, 0.8)}
        {stroke(streaks(6), SHADE, 0.012, 12)}
      </>
    );
  },
  creased: ({ width, height }) => {
    const random = scatter(16);
    const [across, down] = [4, Math.max(1, Math.round(height / 64))];
    const nudged = (at: number, last: number, length: number): number =>
      ((at + (at % last === 0 ? 0 : (random() - 0.5) * 0.9)) * length) / last;
    const corners = times(down + 1, row =>
      times(
        across + 1,
        at => `${nudged(at, across, width)} ${nudged(row, down, height)}`,
      ),
    );
    return times(across * down * 2, index => {
      const row = Math.floor(index / 2 / across);
      const at = Math.floor(index / 2) % across;
      const apex = index % 2 ? corners[row][at + 1] : corners[row + 1][at];
      return (
        <Path
          key={index}
          d={`M${corners[row][at]}L${apex}L${corners[row + 1][at + 1]}z`}
          fill={SHADE}
          fillOpacity={random() ** 2 * 0.065}
        />
      );
    });
  },
  matte: size => (
    <>
      {stroke(flecks(size, 17, 90, 0.4), SHADE, 0.09, 0.7)}
      {stroke(flecks(size, 18, 140, 0.4), LIGHT, 0.14, 0.7)}
    </>
  ),
  brushed: ({ id, ...size }) => (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={LIGHT} stopOpacity={0} />
          <Stop offset="0.32" stopColor={LIGHT} stopOpacity={0.24} />
          <Stop offset="0.6" stopColor={LIGHT} stopOpacity={0.02} />
          <Stop offset="0.8" stopColor={LIGHT} stopOpacity={0.12} />
          <Stop offset="1" stopColor={LIGHT} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill={`url(#${id})`} />
      {stroke(flecks(size, 19, 260, 150, 0), SHADE, 0.09, 0.35)}
      {stroke(flecks(size, 20, 260, 150, 0), LIGHT, 0.14, 0.35)}
    </>
  ),
  pulp: size => (
    <>
      {stroke(flecks(size, 21, 200, 0.8), SHADE, 0.08, 0.6)}
      {stroke(flecks(size, 22, 700, 5), TEA, 0.12, 0.35)}
    </>
  ),
  aged: Foxing,
  linen: size => (
    <>
      {stroke(flecks(size, 23, 130, 22, 0), TEA, 0.07)}
      {stroke(flecks(size, 24, 130, 0, 9), TEA, 0.07)}
      {stroke(flecks(size, 25, 260, 22, 0), LIGHT, 0.25)}
    </>
  ),
  stained: props => (
    <>
      <Foxing {...props} />
      {[0, 1.5].map(shift => (
        <Circle
          key={shift}
          cx={props.width - 78 + shift}
          cy={props.height - 62 - shift}
          r={46 - shift}
          fill="none"
          stroke={TEA}
          strokeOpacity={0.11}
          strokeWidth={4 - shift * 1.6}
          strokeLinecap="round"
          strokeDasharray={shift ? [230, 30] : [120, 16, 70, 44]}
        />
      ))}
    </>
  ),
};

interface Props extends Box {
  material: Material;
}

export const Texture: React.FC<Props> = React.memo(
  ({ material, x, y, width, height }) => {
    const id = useId();
    const Chosen = GRAINS[material];
    return (
      <G transform={`translate(${x} ${y})`}>
        <Chosen id={id} width={width} height={height} />
      </G>
    );
  },
);
