import { Link } from 'wouter';
import { Loaded } from '../../common/Loaded';
import { PageTitle } from '../../common/PageTitle';
import { useSupply } from '../../hooks/useSupply';
import { inWords } from '../../utils/format';
import { supplyPage } from '../../utils/places';
import { Background } from './Background';
import { Glance } from './Glance';
import { Ledger, Payments, Statements } from './histories';
import { PaymentPanel } from './PaymentPanel';
import { SupplyActs } from './SupplyActs';
import { Use } from './Use';

const TABS = new Map([
  ['payments', Payments],
  ['ledger', Ledger],
  ['use', Use],
  ['statements', Statements],
]);

interface SupplyScreenProps {
  meterId: string;
  tab?: string;
  /** Of the payment to show in full. */
  reference?: string;
}

const focus = (element: HTMLElement | null) => element?.focus();

export function SupplyScreen({
  meterId,
  tab = 'payments',
  reference,
}: SupplyScreenProps) {
  const History = TABS.get(tab) ?? Payments;
  return (
    <Loaded query={useSupply(meterId)}>
      {supply => (
        <>
          <PageTitle
            title={supply.customerName}
            note={`Consumer number ${supply.consumerNumber}`}>
            <SupplyActs supply={supply} />
          </PageTitle>
          <div className="with-side">
            <div className="stack">
              <Glance supply={supply} />
              <section className="panel stack" aria-label="History">
                <nav className="tabs" aria-label="History">
                  {[...TABS.keys()].map(name => (
                    <Link
                      key={name}
                      replace
                      href={`${supplyPage(meterId)}/${name}`}
                      aria-current={name === tab}>
                      {inWords(name)}
                    </Link>
                  ))}
                </nav>
                <History supply={supply} />
              </section>
            </div>
            <div className="stack side">
              {reference && (
                <div key={reference} tabIndex={-1} ref={focus}>
                  <PaymentPanel reference={reference} supply={supply} />
                </div>
              )}
              <Background supply={supply} />
            </div>
          </div>
        </>
      )}
    </Loaded>
  );
}
