// The app over stand-ins, and the handles that tests drive it by (`window.standIns` in the preview).
import type { Change } from '../src/journal/format';
import { rowsOf } from '../src/journal/table';
import { commit } from '../src/store/commit';
import { createJournalApp, type JournalApp } from '../src/store/create';
import type { Idea } from '../src/types/model';
import type { Services } from '../src/types/services';
import { createLocalBilling } from './billing';
import { withFaults, type Faults } from './faults';
import { seedIdeas, type Seed } from './seed';
import { ScriptedSpeech } from './speech';
import { createStandInSync } from './sync';

export interface StandIns {
  app: JournalApp;
  speech: ScriptedSpeech;
  billing: ReturnType<typeof createLocalBilling>;
  sync: ReturnType<typeof createStandInSync>;
  faults: Faults;
  seed(ideas: Seed[]): Promise<string[]>;
  commit(change: Change): Promise<void>;
  /** Every idea in the store, tombstones included. */
  ideas(): Idea[];
}

export function withStandIns(real: Services, query: URLSearchParams): StandIns {
  const speech = new ScriptedSpeech();
  const billing = createLocalBilling();
  const sync = createStandInSync(query);
  const { faults, ...storage } = withFaults(real);
  const app = createJournalApp({ ...real, ...storage, speech, billing, sync });
  return {
    app,
    speech,
    billing,
    sync,
    faults,
    seed: ideas => app.store.dispatch(seedIdeas(ideas)),
    commit: change => app.store.dispatch(commit(change)),
    ideas: () => rowsOf(app.store.getState().journal.ideas),
  };
}
