// English and Simplified Chinese, through i18next. Each subject's file holds both languages.
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { cabinets } from './cabinets';
import { common } from './common';
import { crash } from './crash';
import { dictation } from './dictation';
import { editor } from './editor';
import { exporting } from './exporting';
import { home } from './home';
import { media } from './media';
import { pro } from './pro';
import { review } from './review';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';

const SUBJECTS = {
  cabinets,
  common,
  crash,
  dictation,
  editor,
  exporting,
  home,
  media,
  pro,
  review,
  search,
  settings,
  sync,
};

export type Language = 'en' | 'zh';
type Wording = {
  [Subject in keyof typeof SUBJECTS]: (typeof SUBJECTS)[Subject]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Wording };
  }
}

const wordingIn = (language: Language): { translation: object } => ({
  translation: Object.fromEntries(
    Object.entries(SUBJECTS).map(([name, subject]) => [
      name,
      subject[language],
    ]),
  ),
});

/** The device's own language and region, such as "en-GB". */
export const systemLocale = (): string =>
  Intl.DateTimeFormat().resolvedOptions().locale;

const resolve = (choice: Language | 'system'): Language => {
  if (choice !== 'system') return choice;
  return systemLocale().startsWith('zh') ? 'zh' : 'en';
};

void i18next.use(initReactI18next).init({
  resources: { en: wordingIn('en'), zh: wordingIn('zh') },
  lng: resolve('system'),
  fallbackLng: 'en',
  initAsync: false,
  // React draws text as text, and skipOnVariables keeps a user's "{{" from being read as a slot.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function speakLanguage(choice: Language | 'system'): void {
  void i18next.changeLanguage(resolve(choice));
}
