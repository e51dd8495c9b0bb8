import type { GatewayStatus, PaymentOutcome } from '../../src/gateway/records';
import type { GatewayPaymentView, GatewaySwitches } from '../../src/wire';
import { Card } from '../parts/Card';
import { Tag, type Tone } from '../parts/Tag';
import { Toggle } from '../parts/Toggle';
import { useSandboxAction } from '../sandboxApi';
import { shownMoney } from '../wording';

const SLOW_MS = 4_000;

type Offer = [PaymentOutcome, string];
const UNDECIDED: Offer[] = [
  ['Success', 'Confirm'],
  ['Failed', 'Decline'],
];
const REFUSED: Offer[] = [['Success', 'Confirm late']];

const STATUSES: Record<
  GatewayStatus,
  { tone: Tone; words: string; offers: Offer[] }
> = {
  requires_payment_method: {
    tone: 'notice',
    words: 'Not paid yet',
    offers: UNDECIDED,
  },
  requires_customer_action: {
    tone: 'caution',
    words: 'At the bank',
    offers: UNDECIDED,
  },
  processing: { tone: 'caution', words: 'Pending', offers: UNDECIDED },
  succeeded: { tone: 'good', words: 'Paid', offers: [] },
  failed: { tone: 'problem', words: 'Failed', offers: REFUSED },
  cancelled: { tone: 'neutral', words: 'Cancelled', offers: REFUSED },
};

interface PaymentRowProps {
  payment: GatewayPaymentView;
  onDecide(outcome: PaymentOutcome): void;
}

function PaymentRow({ payment, onDecide }: PaymentRowProps) {
  const { tone, words, offers } = STATUSES[payment.status];
  return (
    <li className="row">
      <div>
        <b className="figure">{shownMoney(payment.amount)}</b>{' '}
        <Tag tone={tone}>{words}</Tag>
        <p className="soft">{payment.reference}</p>
      </div>
      <div className="chips">
        {offers.map(([outcome, label]) => (
          <button
            key={outcome}
            type="button"
            className="chip"
            aria-label={`${label} ${payment.reference}`}
            onClick={() => onDecide(outcome)}>
            {label}
          </button>
        ))}
      </div>
    </li>
  );
}

interface GatewayCardProps {
  payments: GatewayPaymentView[];
  switches: GatewaySwitches;
}

export function GatewayCard({ payments, switches }: GatewayCardProps) {
  const { act, problem } = useSandboxAction();
  const set = (changes: Partial<GatewaySwitches>) =>
    act('PATCH', '/gateway', changes);
  const webhooks = switches.loseWebhooks ? 0 : 1;
  return (
    <Card title="Payment gateway" note="No real money moves" problem={problem}>
      {payments.length ? (
        <ul className="rows scrolls" tabIndex={0} aria-label="Payments">
          {payments.map(payment => (
            <PaymentRow
              key={payment.gatewayRef}
              payment={payment}
              onDecide={outcome =>
                act('POST', `/payments/${payment.reference}`, {
                  outcome,
                  webhooks,
                })
              }
            />
          ))}
        </ul>
      ) : (
        <p className="empty">
          Payments show here. Leave one Pending, then decide it.
        </p>
      )}
      <div className="rows">
        <Toggle
          label="Down"
          on={switches.down}
          onChange={down => set({ down })}
        />
        <Toggle
          label="Slow to answer"
          on={switches.delayMs > 0}
          onChange={slow => set({ delayMs: slow ? SLOW_MS : 0 })}
        />
        <Toggle
          label="Loses its webhooks"
          on={switches.loseWebhooks}
          onChange={loseWebhooks => set({ loseWebhooks })}
        />
      </div>
    </Card>
  );
}
