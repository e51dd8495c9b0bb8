import type { MeterSwitches, MeterView } from '../../src/wire';
import { Card } from '../parts/Card';
import { Copyable } from '../parts/Copyable';
import { Toggle } from '../parts/Toggle';
import { useSandboxAction } from '../sandboxApi';
import { shownMoney, whoseMeter } from '../wording';
import { Keypad } from './Keypad';

const SCM_TO_BURN = ['0.1', '1', '5'];

const SWITCHES: [keyof MeterSwitches, string][] = [
  ['online', 'Connected to its network'],
  ['inRange', 'In Bluetooth range of the phone'],
  ['tamper', 'Tampered with'],
  ['keyExpired', 'Key expired: refuses tokens'],
];

const FACTS = [
  ['consumerNumber', 'Consumer number'],
  ['mobile', 'Registered mobile'],
] as const;

export function MeterCard({ meter }: { meter: MeterView }) {
  const { act, problem } = useSandboxAction();
  const path = `/meters/${meter.serial}`;
  return (
    <Card
      title={whoseMeter(meter)}
      note={`Meter ${meter.serial}`}
      problem={problem}>
      <div className={meter.valveOpen ? 'display' : 'display alarm'}>
        <span className="capitals">On the meter</span>
        <span className="frosted">
          Valve {meter.valveOpen ? 'open' : 'closed'}
        </span>
        <strong className="figure">{shownMoney(meter.balance)}</strong>
        <span className="figure">{meter.cumulativeScm} SCM</span>
      </div>
      <dl className="tiles">
        {FACTS.map(([name, label]) => (
          <div key={name}>
            <dt>{label}</dt>
            <dd>{meter[name] ? <Copyable text={meter[name]} /> : 'None'}</dd>
          </div>
        ))}
      </dl>
      <div className="rows">
        {SWITCHES.map(([name, label]) => (
          <Toggle
            key={name}
            label={label}
            on={meter[name]}
            onChange={on => act('PATCH', path, { [name]: on })}
          />
        ))}
        <div className="row">
          Burn gas
          <div className="chips">
            {SCM_TO_BURN.map(scm => (
              <button
                key={scm}
                type="button"
                className="chip"
                aria-label={`Burn ${scm} SCM`}
                disabled={!meter.valveOpen}
                onClick={() => act('POST', `${path}/burn`, { scm })}>
                {scm} SCM
              </button>
            ))}
          </div>
        </div>
      </div>
      <Keypad path={`${path}/keypad`} />
    </Card>
  );
}
