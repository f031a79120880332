import { useEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';

/** This many photos can all stay decoded, and nothing is measured. */
const FEW = 8;
const LOOK_EVERY_MS = 200;
/** How far above and below the window counts as near, in windows. */
const REACH = 1.5;

// Typing, moving a block and scrolling all shift a photo, and no one event reports them all.
const watched = new Map<RefObject<View | null>, (near: boolean) => void>();
let nextLook: ReturnType<typeof setTimeout> | undefined;

function look(): void {
  if (watched.size <= FEW) return watched.forEach(tell => tell(true));
  const reach = Dimensions.get('window').height * REACH;
  const bottom = Dimensions.get('window').height + reach;
  watched.forEach((tell, view) =>
    view.current?.measureInWindow((_x, top, _width, height) =>
      tell(height > 0 && top + height > -reach && top < bottom),
    ),
  );
  lookAfter(LOOK_EVERY_MS);
}

function lookAfter(ms: number): void {
  clearTimeout(nextLook);
  nextLook = setTimeout(look, ms);
}

/** Whether the view is on the screen or close to it, so that a photo far from it need not be decoded. */
export function useNearScreen(): [RefObject<View | null>, boolean] {
  const view = useRef<View>(null);
  const [near, setNear] = useState(false);
  useEffect(() => {
    watched.set(view, setNear);
    lookAfter(0);
    return () => {
      watched.delete(view);
    };
  }, []);
  return [view, near];
}
