// Measures the texts of a keepsake in the type that they will be drawn in.
import React, { useMemo } from 'react';
import type { Measure, Measures } from '../../export/manuscript';
import { LineMeasurer } from '../common/LineMeasurer';
import { textStyleOf } from './pages/sheets';

interface Props {
  measures: Measures;
  onLines: (measure: Measure, lines: string[][]) => void;
}

const OneMeasure: React.FC<Pick<Props, 'onLines'> & { measure: Measure }> = ({
  measure,
  onLines,
}) => (
  <LineMeasurer
    texts={measure.texts}
    textStyle={useMemo(() => textStyleOf(measure.lettering), [measure])}
    width={measure.width}
    onLines={lines => onLines(measure, lines)}
  />
);

export const Typesetter: React.FC<Props> = ({ measures, onLines }) =>
  Object.entries(measures).map(([role, measure]) => (
    <OneMeasure key={role} measure={measure} onLines={onLines} />
  ));
