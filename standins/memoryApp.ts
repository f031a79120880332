// The store and its engines over memory and a manual clock, for unit tests and benchmarks.
import { createJournalApp, type JournalApp } from '../src/store/create';
import { openJournal } from '../src/store/load';
import type { AppPhase } from '../src/types/device';
import type { Services } from '../src/types/services';
import { Emitter } from '../src/utils/emitter';
import { ManualClock } from './clock';
import { withFaults, type Faults } from './faults';
import { memoryDatabases, memoryFiles } from './memoryStorage';

export interface MemoryApp extends JournalApp {
  services: Services;
  faults: Faults;
  /** Emit to send the app to the background or bring it back. */
  phases: Emitter<AppPhase>;
}

/** Has only storage, time and the life cycle, unless given more. No watcher is started. */
export function memoryApp(given: Partial<Services> = {}): MemoryApp {
  const phases = new Emitter<AppPhase>();
  const { faults, ...storage } = withFaults({
    databases: given.databases ?? memoryDatabases(),
    files: given.files ?? memoryFiles(),
  });
  const services = {
    clock: new ManualClock(),
    lifecycle: phases,
    ...given,
    ...storage,
  } as Services;
  return { ...createJournalApp(services), services, faults, phases };
}

/** Pass the same `databases` and `files` again to relaunch. */
export async function openedApp(given?: Partial<Services>): Promise<MemoryApp> {
  const app = memoryApp(given);
  await app.store.dispatch(openJournal());
  return app;
}
