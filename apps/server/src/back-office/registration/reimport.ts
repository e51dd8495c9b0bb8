import {
  openDecoderKey,
  openReceiptKey,
  sealKey,
} from '../../adapters/meterKeys';
import type { DeviceRow } from '../../devices/tables';
import { RowProblem } from '../../http/supplierFields';
import { planOn } from '../../plans/rateBook';
import type { Services } from '../../services';
import type { MeterRecords } from '../../supplies/meterRecords';
import type { Details } from '../acts/changeDetails';
import type { GivenDevice, Registration } from './registration';

// What a row may change of a meter that is registered already.

export interface Changes {
  supply: Details;
  device: Partial<DeviceRow>;
}

export const isEmpty = (changes: object) => Object.keys(changes).length === 0;

/** Only keys that are not yet in use. `openingScm` is left out where it is no longer at hand. */
export function deviceChanges(
  { vault }: Services,
  device: DeviceRow & { openingScm?: number | null },
  given: GivenDevice,
): Changes['device'] | RowProblem {
  const { serial, decoderKey, receiptKey } = given;
  const differs = (
    ['openedAt', 'openingBalance', 'openingScm', 'openingCreditTotal'] as const
  ).some(
    figure =>
      given[figure] !== undefined &&
      device[figure] !== undefined &&
      given[figure].valueOf() !== device[figure]?.valueOf(),
  );
  if (differs) {
    return new RowProblem(
      `Meter ${serial} was opened with other figures, which cannot be changed; leave them out`,
    );
  }
  const keys: Changes['device'] = {};
  if (decoderKey && !decoderKey.equals(openDecoderKey(vault, device)))
    keys.sealedDecoderKey = sealKey(vault, 'decoder', serial, decoderKey);
  if (receiptKey && !receiptKey.equals(openReceiptKey(vault, device)))
    keys.sealedReceiptKey = sealKey(vault, 'receipt', serial, receiptKey);
  return device.reportCounter > 0 && !isEmpty(keys)
    ? new RowProblem(
        `Meter ${serial} has already reported under its keys, so they cannot be changed`,
      )
    : keys;
}

function newDetails({ supply }: MeterRecords, given: Registration): Details {
  const details: Details = {};
  for (const name of ['customerName', 'mobile', 'address', 'language'] as const)
    if (given[name] !== undefined && given[name] !== supply[name])
      details[name] = given[name];
  return details;
}

export function changesTo(
  services: Services,
  meter: MeterRecords,
  given: Registration,
): Changes | 'move' | RowProblem {
  const { serial, consumerNumber, change } = given;
  const { closedAt } = meter.supply;
  const supply = newDetails(meter, given);
  if (change === 'move' && (closedAt || supply.customerName || supply.mobile))
    return 'move';
  if (closedAt) {
    return new RowProblem(
      `The customer at ${consumerNumber} has left; if this row is a newcomer, give its change as move`,
    );
  }
  if (supply.customerName && supply.mobile && !change) {
    return new RowProblem(
      `Both the name and the mobile of ${consumerNumber} differ, which is likely a move; give its change as move, or as correction if it is the same customer`,
    );
  }
  const today = services.calendar.dateOf(services.clock.now());
  const planId = planOn(meter.terms, today);
  if (![planId, meter.terms.at(-1)?.planId].includes(given.planId)) {
    return new RowProblem(
      `Meter ${serial} is on plan ${planId}; a new plan needs a date, so set it with "consumers plan"`,
    );
  }
  const { startedAt, startLitres } = meter.installation;
  const openingScm =
    startedAt > meter.device.openedAt ? undefined : startLitres;
  const device = deviceChanges(
    services,
    { ...meter.device, openingScm },
    given,
  );
  return device instanceof RowProblem ? device : { supply, device };
}
