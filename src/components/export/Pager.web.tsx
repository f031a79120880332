// Pages side by side in a browser, which has no pager-view: a row that snaps as it scrolls.
import React, { useLayoutEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { PagerProps } from './pagerProps';

export const Pager: React.FC<PagerProps> = ({
  index,
  onIndex,
  width,
  children,
}) => {
  const row = useRef<ScrollView>(null);
  const shown = useRef<number>(undefined);
  useLayoutEffect(() => {
    if (shown.current !== index)
      row.current?.scrollTo({ x: index * width, animated: false });
    shown.current = index;
  }, [index, width]);
  return (
    <ScrollView
      ref={row}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        // A screen that another covers has no width.
        if (nativeEvent.layoutMeasurement.width > 0)
          onIndex(
            (shown.current = Math.round(nativeEvent.contentOffset.x / width)),
          );
      }}
      style={{ width }}
    >
      {children}
    </ScrollView>
  );
};
