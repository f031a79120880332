// Draws nothing, and reports where the browser breaks the lines of some texts.
import React, { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { LineBreaker } from '../../journal/lineBreaker';
import { unseen, type LineMeasurerProps } from './measuring';

/** react-native-web has no `onTextLayout`, so each line's end is searched for by position. */
function lineLengths(element: HTMLElement, text: string): number[] {
  const node = document.createTextNode(text);
  element.replaceChildren(node);
  const range = document.createRange();
  const halfLine = parseFloat(getComputedStyle(element).fontSize) / 2;
  const topAt = (index: number): number => {
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    const boxes = range.getClientRects();
    return boxes[boxes.length - 1]?.top ?? -Infinity;
  };

  const lengths: number[] = [];
  let guess = 32;
  for (let start = 0; start < text.length;) {
    const paragraphEnd = text.indexOf('\n', start) + 1 || text.length;
    const below = topAt(start) + halfLine;
    let inside = start;
    let outside = paragraphEnd;
    // Gallop outwards from the last line's length, then halve.
    for (let at = start + guess, step = 1; outside - inside > 1; step *= 2) {
      if (at <= inside || at >= outside)
        at = Math.floor((inside + outside) / 2);
      if (topAt(at) > below) [outside, at] = [at, at - step];
      else [inside, at] = [at, at + step];
    }
    lengths.push(outside - start);
    if (outside < paragraphEnd) guess = outside - start;
    start = outside;
  }
  return lengths;
}

export const LineMeasurer: React.FC<LineMeasurerProps> = ({
  texts,
  textStyle,
  width,
  onLines,
}) => {
  const model = useRef<Text>(null);
  const report = useEffectEvent(onLines);
  useLayoutEffect(() => {
    // A copy outside the app is measured, since a hidden or scaled screen gives no true positions.
    const source = model.current as unknown as HTMLElement;
    const element = source.cloneNode() as HTMLElement;
    document.body.append(element);
    const breaker = new LineBreaker(texts);
    let lines;
    while (!(lines = breaker.lines)) {
      for (const { text, answer } of breaker.samples(Infinity))
        answer(lineLengths(element, text));
    }
    element.remove();
    report(lines);
  }, [texts, textStyle, width]);

  return (
    <View aria-hidden style={unseen}>
      <Text ref={model} style={[textStyle, styles.sample, { width }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  sample: { position: 'absolute', top: 0, left: 0 },
});
