import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import { freePort } from '../../cli/src/freePort';
import { startProgram } from './programs';
import { startCarrier } from './smppCarrier';

/** Kannel's two programs, in front of a stand-in for the carrier. */
export async function startKannel(folder) {
  const carrier = await startCarrier();
  const [adminPort, boxPort, port] = [
    await freePort(),
    await freePort(),
    await freePort(),
  ];
  const password = randomUUID();
  const configuration = join(folder, 'kannel.conf');
  writeFileSync(
    configuration,
    `group = core
admin-port = ${adminPort}
admin-interface = 127.0.0.1
admin-password = ${password}
smsbox-port = ${boxPort}
smsbox-interface = 127.0.0.1

group = smsc
smsc = smpp
host = 127.0.0.1
port = ${carrier.port}
transceiver-mode = true
smsc-username = u
smsc-password = p
system-type = ""

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${port}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = gas
password = ${password}
max-messages = 4
concatenation = true
`,
  );
  const bearerbox = await startProgram('/usr/sbin/bearerbox', [configuration], {
    port: boxPort,
  });
  const smsbox = await startProgram('/usr/sbin/smsbox', [configuration], {
    port,
  });
  return {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=gas&password=${password}&from=GAS`,
    textsTo: mobile =>
      carrier.texts
        .filter(({ to }) => mobile.endsWith(to))
        .map(({ text }) => text),
    async stop() {
      await Promise.all([smsbox.stop(), bearerbox.stop()]);
      carrier.close();
    },
  };
}

/** aiosmtpd, delivering to a mail folder. */
export async function startSmtp(folder) {
  const port = await freePort();
  const mailbox = join(folder, 'mail');
  const words = [
    '-m',
    'aiosmtpd',
    '--nosetuid',
    '--listen',
    `127.0.0.1:${port}`,
    '--class',
    'aiosmtpd.handlers.Mailbox',
    mailbox,
  ];
  const { stop } = await startProgram('/usr/bin/python3', words, { port });
  const delivered = join(mailbox, 'new');
  return {
    url: `smtp://127.0.0.1:${port}`,
    stop,
    mail: () =>
      Promise.all(
        readdirSync(delivered).map(name =>
          PostalMime.parse(readFileSync(join(delivered, name))),
        ),
      ),
  };
}
