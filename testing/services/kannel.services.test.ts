import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { createKannelSms } from '@smart-gas-meter/server/adapters/sms';
import { sendNow } from '@smart-gas-meter/server/messages/send';
import {
  MESSAGE_KINDS,
  wordMessage,
} from '@smart-gas-meter/server/messages/wording';
import { readSettings } from '@smart-gas-meter/server/settings';
import {
  dltEnvironment,
  sampleFacts,
  templateIds,
} from '@smart-gas-meter/server/testing/testMessages';
import { testEnvironment } from '@smart-gas-meter/server/testing/testSettings';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventually } from '../demoClient';
import { startKannel } from './messengers';

let folder, kannel, services;
let sent = 0;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'gas-kannel-'));
  kannel = await startKannel(folder);
  services = {
    sms: createKannelSms(kannel.url),
    settings: readSettings({
      ...testEnvironment,
      ...dltEnvironment(),
      DATABASE_URL: 'postgres://unused.invalid/gas',
    }),
  };
});
afterAll(async () => {
  await kannel?.stop();
  rmSync(folder, { recursive: true });
});

test.each(
  LANGUAGES.flatMap(language => MESSAGE_KINDS.map(kind => [kind, language])),
)(
  '%s in %s reaches the carrier whole, with its ids on every part',
  async (kind, language) => {
    const mobile = `+91987651${1000 + sent++}`;
    const content = { kind, ...sampleFacts };
    await sendNow(
      services,
      { kind: 'phone', value: mobile },
      content,
      language,
    );
    const { text, parts } = await eventually(
      () => kannel.receivedBy(mobile)[0],
      'the text',
    );
    expect(text).toBe(wordMessage(services.settings, content, language).text);
    for (const { tags } of parts)
      expect(tags).toMatchObject({
        0x1400: services.settings.SMS_ENTITY_ID,
        0x1401: templateIds[`${kind}.${language}`],
      });
    if (language === 'en') expect(parts).toHaveLength(1);
  },
);
