// Draws nothing, and reports where iOS breaks the lines of some texts.
import React, { useEffect, useEffectEvent, useMemo, useReducer } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { LineBreaker } from '../../journal/lineBreaker';
import { newId } from '../../utils/ids';
import { unseen, type LineMeasurerProps } from './measuring';

const SIDE_BY_SIDE = 6;

export const LineMeasurer: React.FC<LineMeasurerProps> = ({
  texts,
  textStyle,
  width,
  onLines,
}) => {
  // iOS does not report the same lines twice, so every job and every sample gets new views.
  const job = useMemo(
    () => ({
      key: newId(),
      breaker: new LineBreaker(texts),
      style: [textStyle, styles.sample, { width }],
    }),
    [texts, textStyle, width],
  );
  const [, advance] = useReducer((count: number) => count + 1, 0);
  const samples = job.breaker.samples(SIDE_BY_SIDE);
  const finished = samples.length === 0;
  const report = useEffectEvent(onLines);
  useEffect(() => {
    const lines = finished && job.breaker.lines;
    if (lines) report(lines);
  }, [job, finished]);

  return (
    <View key={job.key} aria-hidden style={unseen}>
      {samples.map(({ key, text, answer }) => (
        <Text
          key={key}
          allowFontScaling={false}
          style={job.style}
          onTextLayout={({ nativeEvent }) => {
            answer(nativeEvent.lines.map(line => line.text.length));
            advance();
          }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // Yoga puts no limit on the height of an absolute child.
  sample: { position: 'absolute' },
});
