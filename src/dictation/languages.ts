// Choosing and naming the language of dictation.

/** Each in its own words. Hermes has no Intl.DisplayNames. */
const NAMES: Record<string, string | undefined> = {
  ar: 'العربية',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  fi: 'Suomi',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  ms: 'Melayu',
  nb: 'Norsk',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  wuu: '上海话',
  yue: '粤语',
  zh: '中文',
};
const HOME_REGIONS = ['en-US', 'zh-CN'];

const languageOf = (locale: string): string => locale.split('-')[0];
const regionOf = (locale: string): string | undefined =>
  /-([A-Z]{2}|\d{3})\b/.exec(locale)?.[1];

/** The remembered choice if this phone still offers it, or else the nearest to the app's language. */
export function chooseLocale(
  offered: readonly string[],
  remembered: string | undefined,
  appLanguage: string,
  systemLocale: string,
): string | undefined {
  const alike = offered.filter(locale => languageOf(locale) === appLanguage);
  return (
    offered.find(locale => locale === remembered) ??
    alike.find(locale => regionOf(locale) === regionOf(systemLocale)) ??
    alike.find(locale => HOME_REGIONS.includes(locale)) ??
    alike[0] ??
    offered[0]
  );
}

/** With its region only where the language is offered more than once. */
export function localeName(locale: string, offered: readonly string[]): string {
  const name = NAMES[languageOf(locale)];
  if (!name) return locale;
  return offered.some(
    other => other !== locale && languageOf(other) === languageOf(locale),
  )
    ? `${name} (${regionOf(locale)})`
    : name;
}

/** Short enough for the switch beside the mic. */
export const localeBadge = (locale: string): string =>
  languageOf(locale) === 'zh' ? '中' : languageOf(locale).toUpperCase();
