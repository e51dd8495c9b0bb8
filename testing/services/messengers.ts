import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import { freePort } from '../../cli/src/freePort';
import { startProgram } from './programs';
import { startCarrier } from './smppCarrier';

const SHIPPED_CONFIGURATION = new URL(
  '../../deploy/kannel.conf',
  import.meta.url,
);

/** A program that a test can take down for a while. */
async function startRestartable(...launch) {
  let program = await startProgram(...launch);
  return {
    stop: () => program.stop(),
    async whileDown(work) {
      await program.stop();
      try {
        return await work();
      } finally {
        program = await startProgram(...launch);
      }
    },
  };
}

/** Kannel's two programs on the configuration that operators get, in front of a stand-in for the carrier. */
export async function startKannel(folder) {
  const carrier = await startCarrier();
  const [adminPort, boxPort, port] = [
    await freePort(),
    await freePort(),
    await freePort(),
  ];
  const password = randomUUID();
  const configuration = join(folder, 'kannel.conf');
  const spool = join(folder, 'kannel-spool');
  mkdirSync(spool);
  const ours = {
    'admin-port': adminPort,
    'admin-password': password,
    'smsbox-port': boxPort,
    'store-location': spool,
    'host': '127.0.0.1',
    'port': carrier.port,
    'smsc-password': 'p',
    'sendsms-port': port,
    password,
  };
  writeFileSync(
    configuration,
    readFileSync(SHIPPED_CONFIGURATION, 'utf8').replace(
      /^([\w-]+) = (.*)$/gm,
      (_line, name, shipped) => `${name} = ${ours[name] ?? shipped}`,
    ),
  );
  const bearerbox = await startProgram('/usr/sbin/bearerbox', [configuration], {
    port: boxPort,
  });
  const smsbox = await startRestartable('/usr/sbin/smsbox', [configuration], {
    port,
  });
  const receivedBy = mobile =>
    carrier.texts.filter(({ to }) => mobile.endsWith(to));
  return {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=gas&password=${password}&from=GAS`,
    whileDown: smsbox.whileDown,
    receivedBy,
    textsTo: mobile => receivedBy(mobile).map(({ text }) => text),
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
  const { stop, whileDown } = await startRestartable(
    '/usr/bin/python3',
    words,
    { port },
  );
  const delivered = join(mailbox, 'new');
  return {
    url: `smtp://127.0.0.1:${port}`,
    stop,
    whileDown,
    mail: () =>
      Promise.all(
        readdirSync(delivered).map(name =>
          PostalMime.parse(readFileSync(join(delivered, name))),
        ),
      ),
  };
}
