import { moneyText } from '@smart-gas-meter/domain/money';
import { eq } from 'drizzle-orm';
import { managementCommand } from '../meter-settings/delivery';
import { takeReports } from '../reports/takeReports';
import { describeInvoice } from '../statements/invoice/invoice';
import { statements } from '../statements/tables';
import { messageOf } from './testReadings';

/** Moves the clock, and runs what has fallen due by then. */
export async function sweepAt(server, time) {
  server.clock.set(time);
  await server.runSweeps();
}

/** A meter's statements as stored, oldest first. */
export const statementsOf = ({ db }, meter) =>
  db
    .select()
    .from(statements)
    .where(eq(statements.supplyId, meter.id))
    .orderBy(statements.month);

export const india = time => new Date(`${time}+05:30`);

/** A statement's further lines, as {cause: amount}. */
export const linesOf = ({ lines }) =>
  Object.fromEntries(lines.map(line => [line.cause, moneyText(line.amount)]));

/** A statement's invoice in words, as it reads on the day of issue. */
export const invoiceOf = (
  { settings },
  statement,
  owed = statement.isFinal ? statement.closingBalance : null,
) =>
  describeInvoice(
    statement,
    { ...statement, balance: statement.closingBalance, owed },
    settings,
  );

/** What a phone does beside a meter: gives it its settings, reads its log and uploads all that it signed. */
export async function syncByPhone(server, meter) {
  const { device } = meter;
  const now = server.clock.now();
  const { body } = await server.call('POST', '/quickpay/settings', {
    body: { meterId: meter.id },
  });
  const { settings, logAfter = 0 } = body;
  const command = managementCommand({ takeSettings: true });
  const exchanges = [
    settings &&
      device.hear(
        Buffer.concat([command, Buffer.from(settings, 'base64')]),
        now,
      ),
    device.reportUnasked(now),
    ...device.midnightsAfter(logAfter),
  ].filter(Boolean);
  const verdicts = await takeReports(
    server.services,
    'bluetooth',
    exchanges.map(exchange => messageOf(meter, exchange)),
  );
  if (verdicts.includes('Rejected')) throw new Error('A report was rejected');
}
