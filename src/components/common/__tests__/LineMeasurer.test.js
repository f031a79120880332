import { act, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Text } from 'react-native';
import { LineMeasurer } from '../LineMeasurer';

const textStyle = { fontSize: 10 };

/** Reports lines as iOS does: once for each view, ten points a character. */
function layOut(reported) {
  let most = 0;
  for (;;) {
    const views = screen
      .UNSAFE_queryAllByType(Text)
      .filter(view => !reported.has(view));
    if (views.length === 0) return most;
    most = Math.max(most, views.length);
    const events = views.map(view => {
      reported.add(view);
      const { children, style, onTextLayout } = view.props;
      const line = new RegExp(`.{1,${style.at(-1).width / 10}}\n?|\n`, 'g');
      const lines = children.match(line).map(text => ({ text }));
      return () => onTextLayout({ nativeEvent: { lines } });
    });
    events.forEach(event => act(event));
  }
}

test('measures long and empty texts a few samples at a time, and again for a new width', () => {
  const texts = ['x'.repeat(5000), '', 'same words\n'.repeat(900)];
  const onLines = jest.fn();
  const reported = new Set();
  const measurer = width => (
    <LineMeasurer {...{ texts, textStyle, width, onLines }} />
  );
  render(measurer(200));
  expect(layOut(reported)).toBeLessThanOrEqual(6);
  expect(onLines.mock.calls).toEqual([
    [[Array(250).fill('x'.repeat(20)), [], Array(900).fill('same words\n')]],
  ]);

  screen.rerender(measurer(500));
  layOut(reported);
  expect(onLines).toHaveBeenCalledTimes(2);
  expect(onLines.mock.lastCall[0][0]).toHaveLength(100);
});

test('answers at once when there is nothing to measure', () => {
  const onLines = jest.fn();
  render(<LineMeasurer texts={['']} {...{ textStyle, onLines }} width={200} />);
  expect(onLines.mock.calls).toEqual([[[[]]]]);
});
