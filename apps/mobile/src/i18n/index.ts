import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './en/accounts';
import { bluetooth } from './en/bluetooth';
import { common } from './en/common';
import { complaints } from './en/complaints';
import { credit } from './en/credit';
import { quickPay } from './en/quickPay';
import { statements } from './en/statements';

const en = {
  translation: {
    accounts,
    bluetooth,
    common,
    complaints,
    credit,
    quickPay,
    statements,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

// Hermes has no Intl.PluralRules, so i18next falls back to `_one` and `_other`.
// That suits English; a language with more forms needs those rules supplied.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  initAsync: false,
  // Text is drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

/** For view-models and other code outside React. */
export const t = i18next.t;
