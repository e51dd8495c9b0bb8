import { howLongAgo, linkTo } from '../../common/cells';
import { Digits } from '../../common/Digits';
import type { Supply } from '../../networking/records';
import { money } from '../../utils/format';
import { paymentPage } from '../../utils/places';
import { adviceFor } from './wording';

/** The answer to "I paid, and I have no gas". */
export function Glance({ supply }: { supply: Supply }) {
  const { money: position, closedAt, valveOpen, lastHeardAt } = supply;
  const [tone, headline, detail] = adviceFor(supply);
  const hasGas = position.gasOn && valveOpen;
  const waiting = position.tokens.filter(({ place }) => place === 'Waiting');
  return (
    <div className="glance">
      <section
        className={`spotlight ${closedAt ? 'ended' : hasGas ? '' : 'alarm'}`}
        aria-label="Balance">
        <h2>{closedAt ? 'Closing balance' : 'Balance'}</h2>
        <p className="large">{money(position.balance)}</p>
        <p>Read {howLongAgo(position.balanceAt)}</p>
        {!closedAt && (
          <p className="line">
            <span className="frost">
              {valveOpen ? 'Valve open' : 'Valve closed'}
            </span>
            <span className="frost">
              {position.creditMayBeDelayed
                ? lastHeardAt
                  ? 'Off its network'
                  : 'Never on a network'
                : 'On its network'}
            </span>
            {supply.tamper && <span className="frost">Tampered</span>}
          </p>
        )}
      </section>
      <section className={`panel stack next ${tone}`} aria-label="Next step">
        <div aria-live="polite">
          <h2>Next step</h2>
          <p className="headline">{headline}</p>
          <p>{detail}</p>
        </div>
        {waiting.length > 1 && (
          <p className="soft">Read them out in this order.</p>
        )}
        {waiting.map(({ token, credited, paymentReference, issuedAt }) => (
          <div key={token} className="well spread">
            <Digits token={token} />
            <p className="soft">
              {money(credited)} ·{' '}
              {linkTo(
                paymentPage(supply.meterId, paymentReference),
                paymentReference,
              )}{' '}
              · {howLongAgo(issuedAt)}
            </p>
          </div>
        ))}
      </section>
    </div>
  );
}
