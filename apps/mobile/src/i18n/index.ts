import { type Language, LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import i18next from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as hi from './hi';

export const TRANSLATIONS = { en, hi } satisfies Record<Language, unknown>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en.words };
  }
}

/** Under a language's plain code, moment would try to load its own locale. */
const calendarOf = (language: string) => `app${language}`;

for (const language of LANGUAGES)
  moment.defineLocale(calendarOf(language), {
    ...TRANSLATIONS[language].calendar,
  });

// Added before React's listeners, so that no screen is drawn with the old language's dates.
i18next.on('languageChanged', language => moment.locale(calendarOf(language)));

// Hermes has no Intl.PluralRules, so i18next falls back to `_one` and `_other`.
// That suits English and Hindi; a language with more forms needs those rules supplied.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      { translation: TRANSLATIONS[language].words },
    ]),
  ),
  initAsync: false,
  // Text is drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

export function showLanguage(language: Language) {
  if (i18next.language !== language) void i18next.changeLanguage(language);
}

/** For view-models and other code outside React. */
export const t = i18next.t;
