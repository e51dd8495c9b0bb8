import { eq } from 'drizzle-orm';
import { Refusal } from '../../http/refusal';
import { RowProblem } from '../../http/supplierFields';
import type { Services } from '../../services';
import { supplies } from '../../supplies/tables';
import { doOnce, requestIdOf } from '../acts/act';
import { move, moveIn } from '../acts/move';
import { takeFromStock } from '../acts/replaceMeter';
import type { Registration } from './registration';
import { lockKnownDevices, takeRegistryTurn, type Outcome } from './registry';

// Rows that move money. Each has a transaction of its own, after its batch's.

export type RowAct = (
  services: Services,
  row: Registration,
  by: string,
) => Promise<Outcome>;

export const moveByRow: RowAct = async (services, row, by) => {
  const { consumerNumber, customerName: name, mobile, address, language } = row;
  const { isRepeat } = await doOnce(
    services,
    move,
    { consumerNumber, name, mobile, address, language, plan: row.planId },
    { requestId: requestIdOf('import', consumerNumber, name, mobile), by },
  );
  // An old file must not move a later customer out.
  return isRepeat
    ? new RowProblem(
        `This move was made before, and the customer at ${consumerNumber} has changed since; bring the row up to date`,
      )
    : 'updated';
};

/** A new connection, on a meter from stock. */
export const connectByRow: RowAct = (services, row, by) =>
  services.db.transaction(async tx => {
    const { consumerNumber, serial } = row;
    await takeRegistryTurn(tx);
    await lockKnownDevices(tx, [serial]);
    if (await tx.$count(supplies, eq(supplies.consumerNumber, consumerNumber)))
      throw new Refusal(
        409,
        'NumberTaken',
        `Consumer number ${consumerNumber} has a meter already`,
      );
    const deviceId = await takeFromStock(tx, serial);
    const at = services.clock.now();
    await moveIn({ services, tx, by, requestId: deviceId, deviceId, at }, row);
    return 'registered' as const;
  });
