import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { RootState } from '../store/state';
import { useJournal } from './runtime';

/** Like `useJournal`, but it rests while another screen is in front, so saves there cost nothing here. */
export function useFrontState<Value>(
  select: (state: RootState) => Value,
  isSame?: (a: Value, b: Value) => boolean,
): Value {
  const inFront = useIsFocused();
  const last = useRef<{ value: Value }>(undefined);
  return useJournal(state => {
    if (inFront || !last.current) last.current = { value: select(state) };
    return last.current.value;
  }, isSame);
}
