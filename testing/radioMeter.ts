import { wholeMoney } from '@smart-gas-meter/domain/money';
import { factoryState } from '@smart-gas-meter/sandbox/meters/meterState';
import { SimulatedMeter } from '@smart-gas-meter/sandbox/meters/simulatedMeter';
import { creditedFor, gasCreditToken } from '@smart-gas-meter/sts/creditToken';
import { withLuhnDigit } from '@smart-gas-meter/sts/meterNumber';
import { signSettings } from '@smart-gas-meter/sts/settingsTag';
import { tidAt } from '@smart-gas-meter/sts/tid';

export const NOW = new Date('2027-01-06T06:30:00Z');
const PAID = wholeMoney(500);
export const CREDIT = creditedFor(PAID);

/** An empty meter that no server knows, and ways to issue it tokens of 500 and settings. */
export function makeMeter(number, spec = {}) {
  const decoderKey = Buffer.alloc(16, number);
  const meter = new SimulatedMeter(
    factoryState(
      {
        serial: withLuhnDigit(`040000000${number}`),
        balance: 0,
        tariff: { rate: 4950, fixedMonthly: 0, timeZone: 'UTC' },
        decoderKey: decoderKey.toString('hex'),
        ...spec,
      },
      NOW,
    ),
  );
  const issue = minute => {
    const tid = tidAt(NOW) + minute;
    return { tid, token: gasCreditToken(decoderKey, tid, PAID) };
  };
  /** The rates are January's, February's and so on. */
  const sign = ({ given = 0, taken = 0, rates = [4950] }) =>
    signSettings(
      {
        pan: meter.pan,
        receiptKey: Buffer.from(meter.state.receiptKey, 'hex'),
      },
      {
        number: 1,
        given,
        taken,
        prices: rates.map((rate, month) => ({
          validFrom: `2027-0${month + 1}-01`,
          rate,
          fixedMonthly: 0,
        })),
      },
    );
  const onAir = {
    pan: meter.pan,
    isManaged: meter.isManaged,
    hear: bytes => meter.hear(bytes, NOW),
  };
  return { meter, issue, sign, onAir };
}
