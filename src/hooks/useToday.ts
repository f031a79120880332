import { useSyncExternalStore } from 'react';
import { isoDay } from '../locales/dates';
import { useServices } from './runtime';

/** Renders again when the app comes back to the front on another day. */
export function useToday(): string {
  const { lifecycle, clock } = useServices();
  return useSyncExternalStore(lifecycle.listen, () =>
    isoDay(new Date(clock.now())),
  );
}
