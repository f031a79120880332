import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { inTurn, type Turn } from '../store/turns';
import { useAct } from './runtime';

export interface Playing {
  /** From the tap until it has stopped. */
  isOn: boolean;
  /** The last try could not be played. */
  failed: boolean;
  start(): void;
  stop(): void;
}

/** Runs `play` in the turn at sound, which also ends when the screen is left or the player is gone. */
export function usePlaying(play: (turn: Turn) => Promise<void>): Playing {
  const act = useAct();
  const [state, setState] = useState<'off' | 'on' | 'failed'>('off');
  const current = useRef<{ end(): void }>(undefined);
  const stop = useCallback(() => current.current?.end(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const start = (): void => {
    const turn = act(inTurn(play));
    current.current = turn;
    setState('on');
    const settle = (next: typeof state) => () => {
      if (current.current === turn) setState(next);
    };
    turn.done.then(settle('off'), settle('failed'));
  };
  return { isOn: state === 'on', failed: state === 'failed', start, stop };
}
