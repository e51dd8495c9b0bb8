import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../cli/src/freePort';
import { startProgram } from './programs';

/** The simulated meters share one connection, so theirs is the one user that we add. */
const FLEET_RULES = `
user fleet
topic read meters/+/command
topic read meters/+/management
topic write meters/+/report
`;

function makeCertificate(folder) {
  const [key, certificate] = ['broker.key', 'broker.crt'].map(name =>
    join(folder, name),
  );
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=broker -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...request.split(' '), '-keyout', key, '-out', certificate],
    { stdio: 'pipe' },
  );
  return certificate;
}

/** Mosquitto on the configuration that we ship: TLS for the servers, and a plain loopback port for the test's meters. */
export async function startMosquitto(folder, meterUsers = []) {
  const [tlsPort, port] = [await freePort(), await freePort()];
  const password = randomUUID();
  const write = (name, text) =>
    writeFileSync(join(folder, name), text, { mode: 0o600 });
  const shipped = name => readFileSync(join('deploy', name), 'utf8');

  write(
    'passwords',
    ['server-1', 'server-2', 'fleet', ...meterUsers]
      .map(user => `${user}:${password}\n`)
      .join(''),
  );
  execFileSync('mosquitto_passwd', ['-U', join(folder, 'passwords')]);
  write('mosquitto.acl', shipped('mosquitto.acl') + FLEET_RULES);
  const configuration = shipped('mosquitto.conf')
    .replace('listener 8883', `listener ${tlsPort} 127.0.0.1`)
    .replaceAll(/\/etc\/mosquitto(\/certs)?/g, folder);
  write(
    'mosquitto.conf',
    `user ${userInfo().username}\n${configuration}\nlistener ${port} 127.0.0.1\n`,
  );
  const certificate = makeCertificate(folder);

  const start = () =>
    startProgram(
      '/usr/sbin/mosquitto',
      ['-c', join(folder, 'mosquitto.conf')],
      { port },
    );
  let broker = await start();
  return {
    certificate,
    port,
    tlsUrlFor: user => `mqtts://${user}:${password}@127.0.0.1:${tlsPort}`,
    urlFor: user => `mqtt://${user}:${password}@127.0.0.1:${port}`,
    stop: () => broker.stop(),
    async crashAndRestart() {
      await broker.stop();
      broker = await start();
    },
  };
}
