import moment from 'moment';
import { showLanguage, TRANSLATIONS } from '../src/i18n';
import { calendarLabel, dateTimeLabel } from '../src/wording/dates';

const PLACEHOLDER = /{{.*?}}/g;

const flattened = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flattened(value, `${path}${key}.`),
  );

const placeholdersOf = language =>
  Object.fromEntries(
    flattened(TRANSLATIONS[language].words)
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [
        key,
        [...new Set(text.match(PLACEHOLDER))].sort(),
      ]),
  );

afterEach(() => showLanguage('en'));

test.each(Object.keys(TRANSLATIONS).filter(language => language !== 'en'))(
  '%s has every text, with the placeholders of the English',
  language => expect(placeholdersOf(language)).toEqual(placeholdersOf('en')),
);

test('no English is left in the Hindi, but for names', () => {
  const NAMES = /\b(Android|HEIC|JPEG|MB|OTP|PDF|PNG|SCM|SMS|UPI|WebP)\b/g;
  const withEnglish = flattened(TRANSLATIONS.hi.words).filter(
    ([key, text]) =>
      !key.includes('.formats.') &&
      /[a-z]/i.test(text.replace(PLACEHOLDER, '').replace(NAMES, '')),
  );
  expect(withEnglish).toEqual([]);
});

test('Hindi keeps Latin digits, in its texts and its dates', () => {
  expect(JSON.stringify(TRANSLATIONS.hi)).not.toMatch(/[०-९]/);
  showLanguage('hi');
  const at = hour => dateTimeLabel(new Date(2027, 0, 6, hour, 5));
  expect([0, 9, 14, 18, 21].map(at)).toEqual(
    ['रात 12:05', 'सुबह 9:05', 'दोपहर 2:05', 'शाम 6:05', 'रात 9:05'].map(
      time => `6\u00a0जनवरी 2027, ${time}\u00a0बजे`,
    ),
  );
  expect(calendarLabel('2027-02-15')).toBe('15\u00a0फ़रवरी 2027');
  expect(moment.utc('2027-02-15').format('YYYY-MM-DD')).toBe('2027-02-15');
  showLanguage('en');
  expect(at(14)).toBe('6 Jan 2027, 2:05 pm');
});
