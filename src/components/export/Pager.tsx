// Pages side by side, turned by a swipe or by changing `index`.
import React, { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './pagerProps';

export const Pager: React.FC<PagerProps> = ({
  index,
  onIndex,
  width,
  children,
}) => {
  const pager = useRef<PagerView>(null);
  const shown = useRef(index);
  useEffect(() => {
    if (shown.current !== index) pager.current?.setPageWithoutAnimation(index);
    shown.current = index;
  }, [index]);
  return (
    <PagerView
      ref={pager}
      initialPage={index}
      onPageSelected={({ nativeEvent }) =>
        onIndex((shown.current = nativeEvent.position))
      }
      style={[styles.pager, { width }]}
    >
      {children}
    </PagerView>
  );
};

const styles = StyleSheet.create({ pager: { flex: 1 } });
