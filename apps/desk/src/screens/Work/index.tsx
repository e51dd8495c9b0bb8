import { Link, Redirect, useParams } from 'wouter';
import { Panel } from '../../common/Panel';
import { Audit } from './Audit';
import { METER_LISTS } from './meterLists';
import { MONEY_LISTS } from './moneyLists';
import type { WorkList } from './workList';

const LISTS = new Map<string, WorkList>(
  Object.entries({
    ...MONEY_LISTS,
    ...METER_LISTS,
    audit: {
      name: 'Audit',
      remedy:
        'Checks that the ledger and every payment, token and meter agree. It reads all the books, so it can take a while.',
      Rows: Audit,
    },
  }),
);

export function Work() {
  const { chosen = '' } = useParams();
  const list = LISTS.get(chosen);
  if (!list) return <Redirect to="/work/refused" replace />;
  return (
    <>
      <h1>Needs a person</h1>
      <div className="with-list short">
        <nav aria-label="Lists">
          {[...LISTS].map(([id, { name, Count }]) => (
            <Link
              key={id}
              href={`/work/${id}`}
              className="choice"
              aria-current={id === chosen}>
              {name}
              {Count && <Count />}
            </Link>
          ))}
        </nav>
        <Panel title={list.name}>
          <p className="soft">{list.remedy}</p>
          <list.Rows />
        </Panel>
      </div>
    </>
  );
}
