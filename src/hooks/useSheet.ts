import { useMemo, useRef, useState } from 'react';

export interface SheetControl {
  /** `closing` lasts while the sheet slides away. */
  phase: 'closed' | 'open' | 'closing';
  show(): void;
  /** Resolves once the sheet is gone, and a native picker or a toast may follow. */
  hide(): Promise<void>;
  /** For the sheet itself to call. */
  onGone(): void;
}

/** iOS refuses to present a picker until the sheet's own modal has been dismissed. */
const DISMISSAL_MS = 120;

export function useSheet(): SheetControl {
  const [phase, setPhase] = useState<SheetControl['phase']>('closed');
  const waiting = useRef<(() => void)[]>([]);
  return useMemo(
    () => ({
      phase,
      show: () => setPhase('open'),
      hide: async () => {
        if (phase === 'closed') return;
        setPhase('closing');
        await new Promise<void>(done => waiting.current.push(done));
      },
      onGone: () => {
        setPhase('closed');
        waiting.current
          .splice(0)
          .forEach(done => setTimeout(done, DISMISSAL_MS));
      },
    }),
    [phase],
  );
}
