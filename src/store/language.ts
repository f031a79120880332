import { speakLanguage } from '../locales';
import { selectSettings } from './selectors';
import type { Watcher } from './state';

export const watchLanguage: Watcher = (_dispatch, _getState, { watch }) =>
  watch(state => selectSettings(state).language, speakLanguage);
