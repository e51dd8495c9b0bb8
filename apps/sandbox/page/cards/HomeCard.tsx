import type { MeterView } from '../../src/wire';
import { Card } from '../parts/Card';
import { useSandboxAction } from '../sandboxApi';

const NAMES = ['Nisha Newcomer', 'Arjun Arrival'];

const tenantAfter = ({ customerName }: MeterView) => ({
  name: NAMES.find(name => name !== customerName),
  mobile: `+9190001${Math.floor(10_000 + Math.random() * 90_000)}`,
});

interface HomeCardProps {
  meter: MeterView;
  onChoose(serial: string): void;
}

export function HomeCard({ meter, onChoose }: HomeCardProps) {
  const { act, busy, problem } = useSandboxAction();
  const isEmpty = !meter.customerName;
  const chip = (label: string, path: string, body?: () => object) => (
    <button
      type="button"
      className="chip"
      disabled={busy || (isEmpty && !body)}
      onClick={async () => {
        const url = `/meters/${meter.serial}/${path}`;
        const onWall = await act<MeterView>('POST', url, body?.() ?? {});
        if (onWall) onChoose(onWall.serial);
      }}>
      {label}
    </button>
  );
  return (
    <Card title="Home" note="As the supplier’s staff would" problem={problem}>
      <div className="chips">
        {chip('New tenant', 'move', () => tenantAfter(meter))}
        {chip('Stand empty', 'move')}
        {chip('Replace the meter', 'replace')}
      </div>
      <p className="soft">
        A leaver is owed their balance, and the next tenant starts at zero. A
        new meter gets the old one’s balance and waiting credit.
      </p>
    </Card>
  );
}
