import type { MeterStatus } from '@smart-gas-meter/domain/wire/meters';
import type { MeterView } from '../../src/wire';
import { Card } from '../parts/Card';
import { Tag, type Tone } from '../parts/Tag';
import { shownMoney, whoseMeter } from '../wording';

const STATUS_TAGS: Record<MeterStatus, [Tone, string]> = {
  Active: ['good', 'Active'],
  LowBalance: ['caution', 'Low balance'],
  ValveClosed: ['problem', 'Valve closed'],
  Tamper: ['problem', 'Tamper'],
  Offline: ['neutral', 'Offline'],
};

interface MeterListProps {
  meters: MeterView[];
  chosen: MeterView;
  onChoose(serial: string): void;
}

export const MeterList = ({ meters, chosen, onChoose }: MeterListProps) => (
  <Card title="Meters" note="Pick one to control it">
    <div className="meter-list">
      {meters.map(meter => {
        const [tone, words] = STATUS_TAGS[meter.status];
        return (
          <button
            key={meter.serial}
            type="button"
            aria-pressed={meter.serial === chosen.serial}
            onClick={() => onChoose(meter.serial)}>
            <b>{whoseMeter(meter)}</b>
            <b className="figure">{shownMoney(meter.balance)}</b>
            <span className="soft">
              {meter.consumerNumber || meter.serial} · Gas{' '}
              {meter.valveOpen ? 'on' : 'off'}
            </span>
            <Tag tone={tone}>{words}</Tag>
          </button>
        );
      })}
    </div>
  </Card>
);
