import { configureStore, type Store } from '@reduxjs/toolkit';
import { FoldedTexts } from '../journal/finder';
import { SoundTurns } from '../journal/soundTurns';
import { Vault } from '../journal/vault';
import type { Services } from '../types/services';
import { Emitter } from '../utils/emitter';
import { statusChanged } from './journal';
import { watchTexts } from './search';
import {
  rootReducer,
  type JournalDispatch,
  type RootState,
  type Runtime,
} from './state';

export interface JournalApp {
  store: Store<RootState> & { dispatch: JournalDispatch };
  runtime: Runtime;
}

/** The store and its runtime over the given services. Nothing is read until `launch`. */
export function createJournalApp(services: Services): JournalApp {
  const runtime: Runtime = {
    services,
    vault: new Vault(services.databases, services.clock),
    sound: new SoundTurns(),
    folded: new FoldedTexts(),
    drafts: new Map(),
    changes: new Emitter(),
    watch(select, onChange) {
      let last = select(store.getState());
      return store.subscribe(() => {
        const value = select(store.getState());
        if (value === last) return;
        last = value;
        onChange(value);
      });
    },
  };
  const store: JournalApp['store'] = configureStore({
    reducer: rootReducer,
    // The checks would walk the whole journal on each action, and the tools would show its text.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  runtime.vault.attempts.listen(stored => {
    if (store.getState().journal.unsaved === stored)
      store.dispatch(statusChanged({ unsaved: !stored }));
  });
  store.dispatch(watchTexts);
  return { store, runtime };
}
