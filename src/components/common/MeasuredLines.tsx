// Draws lines that LineMeasurer found, so that they cannot wrap again.
import React from 'react';
import { Text, type TextProps } from 'react-native';
import { showable } from '../../journal/lineBreaker';

/** Spare width, so that a line which only just fitted stays one line. */
const SLACK = 8;

interface Props extends TextProps {
  lines: readonly string[];
  /** The width that they were measured in. */
  width: number;
  centred?: boolean;
}

export const MeasuredLines: React.FC<Props> = ({
  lines,
  width,
  centred,
  style,
  ...rest
}) => {
  const box = {
    width: width + SLACK,
    marginLeft: centred ? -SLACK / 2 : 0,
    textAlign: centred ? 'center' : 'auto',
  } as const;
  const text = lines.map(line => line.trimEnd()).join('\n');
  return (
    <Text {...rest} allowFontScaling={false} style={[style, box]}>
      {showable(text.trimEnd())}
    </Text>
  );
};
