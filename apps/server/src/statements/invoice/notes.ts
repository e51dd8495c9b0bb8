import { roundMoney } from '@smart-gas-meter/domain/money';
import { stillDue, type MeterNow } from '../amounts';
import type { BalanceLine } from '../lines';
import type { StatementRow } from '../tables';
import { hasLateGas, LINE_LABELS } from './ledgers';
import { when, type Writers } from './wording';

function dueNote(statement: StatementRow, meter: MeterNow, { money }: Writers) {
  const due = stillDue(statement, meter);
  if (due > 0)
    return meter.owed === null
      ? `${money(due)} is due. Your next recharge clears it first.`
      : `${money(due)} is due. This supply is closed, so please pay the supplier directly.`;
  const owed = roundMoney(meter.owed ?? 0);
  return statement.isFinal && owed > 0
    ? `This supply is closed, with ${money(owed)} owed to you. That includes any credit that never reached the meter.`
    : 'These charges are paid. There is nothing to pay.';
}

function reasonFor({ cause, amount }: BalanceLine, isFinal: boolean) {
  const outcome =
    amount > 0
      ? 'The difference is yours to keep.'
      : `It is given back${isFinal ? '' : ', and a later statement shows it'}.`;
  switch (cause) {
    case 'LatePrice':
      return `until then the meter charged its earlier price. ${outcome}`;
    case 'FirstBalance':
      return `a later reading showed what the meter held when it became yours. ${outcome}`;
    case 'LastBalance':
      return "the meter's last balance stands as it was recorded, though its readings come to another.";
    case 'PriceChange':
      return 'we share gas evenly between two readings, and the meter charged each part at the price of its day.';
    case 'Unexplained':
      return "the meter's own balance differs from these charges, and we do not know why. Call us to have it looked into.";
    default:
      return null;
  }
}

function meterNotes({ meters }: StatementRow, { time }: Writers) {
  return meters.flatMap(({ serial, until, unreadSince }, place) => {
    const next = meters[place + 1];
    return [
      next &&
        until !== null &&
        `Meter ${serial} was replaced by ${next.serial} on ${time(until, 'd LLLL yyyy')}.`,
      unreadSince !== null &&
        `Meter ${serial} was not read at the end, so its last known figures are used, from ${time(unreadSince)}.`,
    ].filter(note => typeof note === 'string');
  });
}

/** The first says whether anything is left to pay. */
export const notesOn = (
  statement: StatementRow,
  meter: MeterNow,
  write: Writers,
) => [
  dueNote(statement, meter, write),
  ...meterNotes(statement, write),
  ...statement.lines.flatMap(line => {
    const reason = reasonFor(line, statement.isFinal);
    return reason ? [`${LINE_LABELS[line.cause]}: ${reason}`] : [];
  }),
  ...when(
    statement.leftOff.awaitsAdjustment === true,
    'The closing balance includes an adjustment that had not reached your meter. If a Bluetooth sync does not bring it, call us.',
  ),
  ...when(
    hasLateGas(statement) || statement.lateCredit !== 0,
    'Prior-period lines come from readings that reached us after an earlier statement was issued.',
  ),
  `Last reading up to the period's end: ${write.time(statement.lastReadingAt)}. The fixed charge runs to ${write.day(statement.leftOff.chargedThrough)}.`,
  [
    ...when(
      statement.estimatedDays.length > 0,
      'A day marked * is estimated: it has an even share of the gas between two readings.',
    ),
    'A dash is a day with no reading. SCM is standard cubic metres.',
  ].join(' '),
];
