import { type Language, LANGUAGES } from '@smart-gas-meter/domain/wire/account';

/** The language that the phone has set for this app; English if we do not have it. */
export function phoneLanguage(): Language {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const [code, script] = locale.split('-');
  // Phones offer Hindi in Latin letters for those who do not read Devanagari.
  if (script === 'Latn') return 'en';
  return LANGUAGES.find(language => language === code) ?? 'en';
}
