import type { MeterView } from '../src/wire';
import { Copyable } from './parts/Copyable';

export function ThingsToTry({ meters }: { meters: MeterView[] }) {
  const livedIn = meters.filter(meter => meter.customerName);
  const online = livedIn.find(meter => meter.online);
  const offline = livedIn.find(meter => !meter.online);
  const number = online ? (
    <Copyable text={online.consumerNumber} />
  ) : (
    'a consumer number'
  );
  return (
    <ul className="things-to-try" aria-label="Things to try">
      <li>
        <b>Top up as a guest</b>
        Tap Quick Pay and enter {number}
      </li>
      <li>
        <b>Sign in and add a meter</b>
        Use any mobile or e-mail, then add {number}. The codes land in the
        inbox.
      </li>
      <li>
        <b>Carry credit by Bluetooth</b>
        Top up an offline meter, then sync:{' '}
        {offline ? (
          <Copyable text={offline.consumerNumber} />
        ) : (
          'disconnect one below'
        )}
      </li>
    </ul>
  );
}
