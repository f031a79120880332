import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Verdict } from '../store/review';

/** How far a card is carried, or thrown, before letting go counts as a swipe. */
const REACH = 100;
/** A throw counts for where it would be this many seconds later. */
const CARRY = 0.12;
const FLIGHT_MS = 180;

export interface Leaning {
  verdict?: Verdict;
  /** From 0 to 1, where letting go would count. */
  strength: number;
}

function leaningOf(x: number, y: number): Leaning {
  'worklet';
  if (Math.abs(y) > Math.abs(x))
    return {
      verdict: y < 0 ? 'favourite' : undefined,
      strength: Math.min(1, Math.max(0, -y) / REACH),
    };
  return {
    verdict: x > 0 ? 'seen' : 'archive',
    strength: Math.min(1, Math.abs(x) / REACH),
  };
}

export interface CardSwipe {
  gesture: ReturnType<typeof usePanGesture>;
  style: AnimatedStyle<ViewStyle>;
  leaning: DerivedValue<Leaning>;
  /** Sends the card off as a swipe would. */
  fling(verdict: Verdict): void;
}

/** A card that follows the finger, and flies off or springs back. */
export function useCardSwipe(onGone: (verdict: Verdict) => void): CardSwipe {
  const { width, height } = useWindowDimensions();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const flying = useSharedValue(false);

  const fling = (verdict: Verdict): void => {
    'worklet';
    if (flying.get()) return;
    flying.set(true);
    const gone = (): void => {
      'worklet';
      scheduleOnRN(onGone, verdict);
    };
    if (verdict === 'favourite')
      y.set(withTiming(-height, { duration: FLIGHT_MS }, gone));
    else
      x.set(
        withTiming(
          (verdict === 'seen' ? 1.3 : -1.3) * width,
          { duration: FLIGHT_MS },
          gone,
        ),
      );
  };

  const gesture = usePanGesture({
    minDistance: 8,
    onUpdate: event => {
      'worklet';
      if (flying.get()) return;
      x.set(event.translationX);
      y.set(
        event.translationY > 0 ? event.translationY / 4 : event.translationY,
      );
    },
    onDeactivate: event => {
      'worklet';
      const held = leaningOf(event.translationX, event.translationY);
      const { verdict, strength } = leaningOf(
        event.translationX + event.velocityX * CARRY,
        event.translationY + event.velocityY * CARRY,
      );
      if (
        !event.canceled &&
        verdict &&
        verdict === held.verdict &&
        strength === 1
      )
        return fling(verdict);
      if (flying.get()) return;
      x.set(withSpring(0));
      y.set(withSpring(0));
    },
  });

  return {
    gesture,
    fling,
    leaning: useDerivedValue(() => leaningOf(x.get(), y.get())),
    style: useAnimatedStyle(() => ({
      transform: [
        { translateX: x.get() },
        { translateY: y.get() },
        { rotate: `${x.get() / 28}deg` },
      ],
    })),
  };
}
