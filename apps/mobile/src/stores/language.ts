import { type Language, LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { createStore } from 'zustand';
import { phoneLanguage } from 'src/device/phoneLanguage';
import { showLanguage } from 'src/i18n';
import { storedRecord } from 'src/utils/records';

const savedChoice = storedRecord<string>('language');

function readLanguages() {
  const saved = savedChoice.read();
  const chosen = LANGUAGES.find(language => language === saved);
  return { chosen, shown: chosen ?? phoneLanguage() };
}

export const languageStore = createStore(readLanguages);

/** Shows the customer's choice, or else the phone's language, which may have changed. */
export function refreshLanguage() {
  const languages = readLanguages();
  showLanguage(languages.shown);
  languageStore.setState(languages);
}

export function chooseLanguage(language: Language) {
  savedChoice.write(language);
  refreshLanguage();
}

/** The language to ask for in SMS and e-mail. Most phones are left in English, so that alone says nothing of their owner. */
export function preferredLanguage(): Language | undefined {
  const { chosen, shown } = languageStore.getState();
  return shown === 'en' ? chosen : shown;
}
