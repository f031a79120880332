// Start-up: opens the journal and starts the work that runs beside the screens.
import { watchLeftovers } from './backup';
import { watchLeaving } from './drafts';
import { watchLanguage } from './language';
import { openJournal } from './load';
import { watchEntitlement } from './pro';
import { watchScope } from './review';
import type { Watcher } from './state';
import { watchStrayFiles } from './strayFiles';
import { watchSync } from './sync';
import { watchWidgets } from './widgets';

const WATCHERS: Watcher[] = [
  watchLanguage,
  watchLeaving,
  watchEntitlement,
  watchScope,
  watchStrayFiles,
  watchLeftovers,
  watchWidgets,
  watchSync,
];

export const launch: Watcher = dispatch => {
  void dispatch(openJournal());
  const stops = WATCHERS.map(watcher => dispatch(watcher));
  return () => stops.forEach(stop => stop());
};
