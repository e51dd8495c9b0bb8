import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@smart-gas-meter/domain/time';
import type { ClockView } from '../../src/wire';
import { Card } from '../parts/Card';
import { useSandboxAction } from '../sandboxApi';
import { shownTime } from '../wording';

const STEPS: [number, string, string][] = [
  [2 * MINUTE_MS, '2 minutes', 'A waiting token is sent by SMS'],
  [15 * MINUTE_MS, '15 minutes', 'The server asks after open payments'],
  [6 * HOUR_MS, '6 hours', 'A silent meter shows as Offline'],
  [DAY_MS, '1 day', 'A new rate begins'],
  [7 * DAY_MS, '7 days', 'A resolved complaint closes'],
];

export function ClockCard({ clock }: { clock: ClockView }) {
  const { act, busy, problem } = useSandboxAction();
  return (
    <Card
      title="Clock"
      note={<time dateTime={clock.now}>{shownTime(clock.now)}</time>}
      problem={problem}>
      <div className="rows">
        {STEPS.map(([ms, span, effect]) => (
          <div key={ms} className="row unbroken">
            {effect}
            <button
              type="button"
              className="chip"
              aria-label={`Skip ${span}`}
              disabled={busy}
              onClick={() =>
                act('POST', '/clock', { advanceSeconds: ms / SECOND_MS })
              }>
              + {span}
            </button>
          </div>
        ))}
      </div>
    </Card>
  );
}
