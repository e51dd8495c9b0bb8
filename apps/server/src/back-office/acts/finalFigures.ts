import {
  moneyText,
  scmText,
  type Litres,
  type Money,
} from '@smart-gas-meter/domain/money';
import { eq } from 'drizzle-orm';
import {
  forgottenAdjustment,
  isRemoved,
  lifetimeTotal,
  pendingAdjustment,
} from '../../devices/condition';
import { devices } from '../../devices/tables';
import { meterNotFound, Refusal } from '../../http/refusal';
import { explainedTotal, waitingCredit } from '../../ledger/totals';
import { closeKeyedInTokens } from '../../payments/handover';
import { forgottenCredit } from '../../payments/meterBooks';
import { takeHandoverFigures } from '../../statements/closing';
import { meters } from '../../supplies/tables';
import { READING_SLACK } from '../../tokens/evidence';
import {
  reckonFigures,
  witnessOf,
  type Figures,
  type Handover,
} from './installations';

/** What someone read off the meter's display. Whatever is left out comes from its last reading. */
export interface ReadOff {
  finalScm?: Litres;
  finalBalance?: Money;
  finalCreditTotal?: Money;
}

const doesNotFit = (why: string) => new Refusal(409, 'FiguresDoNotFit', why);

async function readBooks({ tx, supplyId }: Handover) {
  const [books] = await tx
    .select({
      device: devices,
      isRemoved,
      lifetimeTotal,
      explainedTotal,
      pendingAdjustment,
      forgottenAdjustment,
      waitingCredit,
    })
    .from(meters)
    .innerJoin(devices, eq(devices.id, meters.deviceId))
    .where(eq(meters.id, supplyId));
  if (!books) throw meterNotFound();
  return books;
}

type Books = Awaited<ReturnType<typeof readBooks>>;

/** Tokens that were keyed in are in the balance, and must not also count as waiting. */
async function accountForCredit(handover: Handover, readOff?: Money) {
  const books = await readBooks(handover);
  const known = Math.max(books.lifetimeTotal, books.explainedTotal);
  const forgotten = await forgottenCredit(handover.tx, handover.deviceId);
  const total = await closeKeyedInTokens(
    handover.services,
    handover.tx,
    handover,
    (readOff ?? known) - forgotten,
    witnessOf(handover),
  );
  if (total !== undefined && total + forgotten >= books.device.creditTotal)
    return;
  throw doesNotFit(
    readOff === undefined
      ? 'The meter holds credit that no payment explains, so we cannot say whose it is. Settle its fault in the audit first.'
      : `The meter's lifetime credit was ${moneyText(known)}, and its waiting tokens cannot make that ${moneyText(readOff)}.`,
  );
}

async function enterRegister(
  { services, tx, deviceId, at }: Handover,
  { device, ...books }: Books,
  register: Litres,
) {
  // A meter that came off the wall earlier has taken no fixed charge since.
  const readAt = (books.isRemoved && device.removedAt) || at;
  const reading = { deviceId, at: readAt, register };
  const { litres } = await takeHandoverFigures(services, tx, reading);
  if (litres !== register) {
    throw doesNotFit(
      `The register was at ${scmText(device.litres ?? 0)}, and cannot have gone to ${scmText(register)} since. Check the figure.`,
    );
  }
}

/** A slip of the finger must not make money, nor carry a keyed-in token twice. */
function believeBalance(
  { device, ...books }: Books,
  reckoned: Figures,
  { finalBalance, finalCreditTotal }: ReadOff,
): Money {
  if (finalBalance === undefined) return reckoned.balance;
  // The meter has signed for giving up this very balance, at a replacement that a restore forgot.
  const reset = books.forgottenAdjustment;
  if (reset !== 0 && Math.abs(finalBalance + reset) <= READING_SLACK)
    return finalBalance;
  const balance = finalBalance + books.pendingAdjustment;
  if (balance <= reckoned.balance + READING_SLACK) return balance;
  if (books.waitingCredit > 0 && finalCreditTotal === undefined) {
    throw doesNotFit(
      `We expected a balance of ${moneyText(reckoned.balance)}, so a waiting token may have been keyed in. Give the meter's lifetime credit too.`,
    );
  }
  const most = device.balance + reckoned.creditTotal - device.creditTotal;
  if (finalBalance <= most + READING_SLACK) return balance;
  throw doesNotFit(
    `The meter can hold at most ${moneyText(most)}, not ${moneyText(finalBalance)}. Check the figure.`,
  );
}

/** The figures that a customer's time on a meter ends with. */
export async function takeFinalFigures(
  handover: Handover,
  readOff: ReadOff,
): Promise<Figures> {
  await accountForCredit(handover, readOff.finalCreditTotal);
  const books = await readBooks(handover);
  if (readOff.finalScm !== undefined)
    await enterRegister(handover, books, readOff.finalScm);
  const reckoned = await reckonFigures(handover);
  return { ...reckoned, balance: believeBalance(books, reckoned, readOff) };
}
