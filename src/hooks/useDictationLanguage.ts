import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { chooseLocale } from '../dictation/languages';
import { systemLocale } from '../locales';
import { changeSettings } from '../store/commit';
import { selectSettings } from '../store/selectors';
import { useAct, useJournal, useServices } from './runtime';

export interface DictationLanguage {
  offered: string[];
  /** Undefined where this device recognises nothing by itself, which hides the mic. */
  locale?: string;
  choose(locale: string): void;
}

export function useDictationLanguage(): DictationLanguage {
  const act = useAct();
  const { speech, lifecycle } = useServices();
  const { i18n } = useTranslation();
  const remembered = useJournal(state => selectSettings(state).dictationLocale);
  const [offered, setOffered] = useState<string[]>([]);

  // Support can read false at first, so ask again whenever the screen or the app comes to the front.
  useFocusEffect(
    useCallback(() => {
      const ask = async (): Promise<void> => {
        const locales = await speech.locales();
        setOffered(old => (shallowEqual(old, locales) ? old : locales));
      };
      void ask();
      return lifecycle.listen(phase => phase === 'active' && ask());
    }, [speech, lifecycle]),
  );

  return {
    offered,
    locale: chooseLocale(offered, remembered, i18n.language, systemLocale()),
    choose: dictationLocale => act(changeSettings({ dictationLocale })),
  };
}
