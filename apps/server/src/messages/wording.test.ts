import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { expect, test, vi } from 'vitest';
import { readSettings } from '../settings';
import {
  dltEnvironment,
  sampleFacts,
  templateIds,
} from '../testing/testMessages';
import { testEnvironment } from '../testing/testSettings';
import { checkRegistration } from './registration';
import { sendNow } from './send';
import { fillTemplate, MESSAGE_KINDS, wordMessage } from './wording';

const settingsWith = environment =>
  readSettings({
    ...testEnvironment,
    DATABASE_URL: 'postgres://unused.invalid/gas',
    SUPPLIER_NAME: 'Twenty Four Letters Gas.',
    ...environment,
  });

const idsWithout = (...names) =>
  Object.fromEntries(
    Object.entries(templateIds).filter(([name]) => !names.includes(name)),
  );

test.each(MESSAGE_KINDS)(
  '%s fits one plain SMS in English, and has the same blanks in every language',
  kind => {
    const textIn = language =>
      wordMessage(settingsWith(), { kind, ...sampleFacts }, language).text;
    const blanksIn = language =>
      fillTemplate(kind, language, blank => `<${blank}>`)
        .text.match(/<\w+>/g)
        .sort();
    expect(textIn('en')).toMatch(/^[\w .,:'+-]{1,160}$/);
    for (const language of LANGUAGES) {
      expect(blanksIn(language)).toEqual(blanksIn('en'));
      expect(textIn(language)).not.toMatch(/undefined|NaN|Invalid|[०-९]/);
    }
  },
);

test('a kind that is registered only in English is sent in English', async () => {
  const settings = settingsWith(dltEnvironment(idsWithout('GasOn.hi')));
  const sms = { send: vi.fn() };
  checkRegistration(settings);
  await sendNow(
    { settings, sms },
    { kind: 'phone', value: '+919876500001' },
    { kind: 'GasOn', ...sampleFacts },
    'hi',
  );
  expect(sms.send.mock.lastCall.slice(1)).toMatchObject([
    expect.stringContaining('back on'),
    { templateId: templateIds['GasOn.en'] },
  ]);
});

test('a registration that would lose messages is refused, with each cause', () => {
  const ids = { ...idsWithout('GasOff.en'), 'GasOf.en': '1' };
  expect(() =>
    checkRegistration(
      settingsWith({ ...dltEnvironment(ids), SMS_ENTITY_ID: '' }),
    ),
  ).toThrow(
    /SMS_ENTITY_ID is missing\n.*names GasOf.en, which is no template\n.*lacks GasOff.en$/,
  );
});
