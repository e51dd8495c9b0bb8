import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSmtpMail } from '@smart-gas-meter/server/adapters/mail';
import { sendNow } from '@smart-gas-meter/server/messages/send';
import { readSettings } from '@smart-gas-meter/server/settings';
import { testEnvironment } from '@smart-gas-meter/server/testing/testSettings';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtp } from './messengers';

test('a Hindi e-mail arrives whole, subject and all', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'gas-smtp-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const smtp = await startSmtp(folder);
  onTestFinished(() => smtp.stop());
  const settings = readSettings({
    ...testEnvironment,
    DATABASE_URL: 'postgres://unused.invalid/gas',
    SMTP_URL: smtp.url,
    SUPPLIER_NAME: 'City Gas',
  });

  await sendNow(
    { settings, mail: createSmtpMail(settings) },
    { kind: 'email', value: 'asha@example.com' },
    { kind: 'GasOn', serial: '42000000016' },
    'hi',
  );
  expect(await smtp.mail()).toMatchObject([
    {
      subject: 'आपकी गैस फिर चालू है',
      text: 'City Gas: मीटर 0016 की गैस फिर चालू है। देख लें कि कोई बर्नर खुला न हो।',
    },
  ]);
});
