import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetControl {
  /** A sheet closes by sliding away, and then its modal is dismissed. */
  phase: 'closed' | 'open' | 'closing' | 'dismissing';
  show(): void;
  /** Resolves once the sheet is gone. iOS shows no picker or alert before that. */
  hide(): Promise<void>;
  /** For the sheet itself to call. */
  onSlidAway(): void;
  onDismissed(): void;
}

export function useSheet(): SheetControl {
  const [phase, setPhase] = useState<SheetControl['phase']>('closed');
  const waiting = useRef<() => void>(undefined);
  return useMemo(
    () => ({
      phase,
      show: () => {
        Keyboard.dismiss();
        setPhase('open');
      },
      hide: async () => {
        if (phase === 'closed') return;
        setPhase(now => (now === 'open' ? 'closing' : now));
        // Only the last choice tapped while it slides is acted on.
        await new Promise<void>(done => (waiting.current = done));
      },
      onSlidAway: () => setPhase('dismissing'),
      onDismissed: () => {
        setPhase('closed');
        waiting.current?.();
      },
    }),
    [phase],
  );
}
