// How components reach the store, the engines and the services.
import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { JournalDispatch, RootState, Runtime } from '../store/state';
import type { Services } from '../types/services';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('No runtime was provided');
  return runtime;
}

export const useServices = (): Services => useRuntime().services;
export const useJournal = useSelector.withTypes<RootState>();
export const useAct = useDispatch.withTypes<JournalDispatch>();
