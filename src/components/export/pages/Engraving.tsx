// A line engraving of a boat under the moon, which fills what a short story leaves of a newspaper page.
import React, { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import type { Box } from '../../../export/keepsake';
import type { Palette } from '../../../export/palettes';
import { scatter } from './sheets';

export const SAILS = 'M0-5V-46q17 20 21 41zM-2-5V-39Q-9-20-19-5z';
export const HULL = 'M-23-2h48q-4 8-12 8h-26q-7 0-10-8z';
const CRATERS =
  'M-.55-.2a.2.2 0 1 1 .2.2M.2.45a.15.15 0 1 1 .15.15M.25-.45a.1.1 0 1 1 .1.1';
const GULL = 'q4-5 8 0q4-5 8 0';

interface Props {
  box: Box;
  palette: Palette;
}

export const Engraving: React.FC<Props> = ({ box, palette }) => {
  const id = useId();
  const { width, height } = box;
  const { ink, paper, accent } = palette;
  const random = scatter(31);
  const horizon = Math.round(height * 0.6);
  const moon = {
    x: width * 0.32,
    y: horizon * 0.44,
    r: Math.min(30, horizon * 0.26),
  };
  // The sky is hatched, darker towards the top, and clear round the moon.
  const sky: string[] = [];
  for (let y = 6; y < horizon - 4; y += 2.2 + (y / horizon) ** 2 * 7) {
    const halo = (moon.r * 1.7) ** 2 - (y - moon.y) ** 2;
    const clear = (): number => Math.sqrt(halo) + random() * 9;
    sky.push(
      halo > 0
        ? `M0 ${y}H${moon.x - clear()}M${moon.x + clear()} ${y}H${width}`
        : `M0 ${y}H${width}`,
    );
  }
  // The swell grows towards the reader, and breaks where the moon's path lies on it.
  const swell: string[] = [];
  for (let depth = 3; depth < height - horizon; depth += 2.4 + depth * 0.05) {
    const length = 4 + depth * 0.16;
    const wave = (from: number, way: number): string =>
      `M${from} ${horizon + depth}q${(way * length) / 2} ${-length / 5} ${way * length} 0` +
      `t${way * length} 0`.repeat((way > 0 ? width - from : from) / length);
    const glint = (): number => moon.r * (0.1 + random() * 0.8);
    swell.push(wave(moon.x - glint(), -1), wave(moon.x + glint(), 1));
  }
  return (
    <G transform={`translate(${box.x} ${box.y})`} fill="none" stroke={ink}>
      <Defs>
        <ClipPath id={id}>
          <Rect x={4} y={4} width={width - 8} height={height - 8} />
        </ClipPath>
      </Defs>
      <Rect width={width} height={height} strokeWidth={0.6} />
      <G clipPath={`url(#${id})`}>
        <Path d={sky.join('')} strokeWidth={0.35} strokeOpacity={0.55} />
        <G transform={`translate(${moon.x} ${moon.y}) scale(${moon.r})`}>
          <Circle r={1} strokeWidth={0.9 / moon.r} />
          <Path d={CRATERS} strokeWidth={0.5 / moon.r} />
        </G>
        <Path
          d={`M0 ${horizon}h${width}${swell.join('')}`}
          strokeWidth={0.55}
        />
        <Path
          d={`M${width * 0.58} ${horizon * 0.45}${GULL}m6 10${GULL}`}
          strokeWidth={1.1}
          strokeLinecap="round"
        />
        <G transform={`translate(${width * 0.76} ${horizon + 12})`}>
          <Path d={SAILS} fill={accent} stroke={paper} strokeWidth={0.9} />
          <Path d={HULL} fill={ink} />
        </G>
      </G>
    </G>
  );
};
