import { useState } from 'react';
import type { MeterView } from '../../src/wire';
import { Card } from '../parts/Card';
import { useSandboxAction } from '../sandboxApi';
import { shownMoney } from '../wording';

const RATES = ['42.00', '49.50', '60.00'];

export function RateCard({ meter }: { meter: MeterView }) {
  const { act, busy, problem } = useSandboxAction();
  const [lastSet, setLastSet] = useState<string>();
  async function set(ratePerScm: string) {
    if (await act('POST', '/rate', { ratePerScm })) setLastSet(ratePerScm);
  }
  return (
    <Card
      title="Rate"
      note={`This meter charges ${shownMoney(meter.ratePerScm)}`}
      problem={problem}>
      <div className="rows">
        <div className="row">
          From tomorrow
          <div className="chips">
            {RATES.map(rate => (
              <button
                key={rate}
                type="button"
                className="chip"
                aria-label={`Charge ${shownMoney(rate)} from tomorrow`}
                disabled={busy}
                onClick={() => set(rate)}>
                {shownMoney(rate)}
              </button>
            ))}
          </div>
        </div>
      </div>
      <p className="soft" aria-live="polite">
        {lastSet && `${shownMoney(lastSet)} is set. `}A meter with no network
        gets a new rate at its next Bluetooth sync.
      </p>
    </Card>
  );
}
