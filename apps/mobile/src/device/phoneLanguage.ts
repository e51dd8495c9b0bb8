import { type Language, LANGUAGES } from '@smart-gas-meter/domain/wire/account';

/** The language that the phone has set for this app; English if we do not have it. */
export function phoneLanguage(): Language {
  const [code] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return LANGUAGES.find(language => language === code) ?? 'en';
}
