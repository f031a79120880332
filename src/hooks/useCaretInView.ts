import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** About two lines stay visible round the caret. */
const MARGIN = 56;

export interface CaretInView {
  scroller: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The one child of the scroller. */
  page: RefObject<View | null>;
  scrollProps: Pick<
    ScrollViewProps,
    'onLayout' | 'onScroll' | 'scrollEventThrottle'
  >;
  /** Scrolls, if need be, to a point this far below the top of a field. */
  reveal(field: View, depth: number): void;
}

/** The keyboard library follows the caret only while the user types. This follows spoken words. */
export function useCaretInView(): CaretInView {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const page = useRef<View>(null);
  const seen = useRef({ top: 0, height: 0 }).current;

  const reveal = useCallback(
    (field: View, depth: number): void => {
      if (!page.current) return;
      field.measureLayout(page.current, (_left, top) => {
        const caret = top + depth;
        const keyboard = KeyboardController.isVisible()
          ? KeyboardController.state().height
          : 0;
        const lowest = caret + MARGIN - (seen.height - keyboard);
        const wanted = Math.max(0, lowest, Math.min(seen.top, caret - MARGIN));
        if (wanted !== seen.top)
          scroller.current?.scrollTo({ y: wanted, animated: false });
      });
    },
    [seen],
  );

  return {
    scroller,
    page,
    reveal,
    scrollProps: {
      scrollEventThrottle: 32,
      onLayout: event => (seen.height = event.nativeEvent.layout.height),
      onScroll: event => (seen.top = event.nativeEvent.contentOffset.y),
    },
  };
}
