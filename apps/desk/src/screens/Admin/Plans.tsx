import { ActButton, offer } from '../../acts/ActButton';
import { addPlan, changePrice, changeTerms } from '../../acts/planActs';
import { Empty } from '../../common/Empty';
import { Loaded } from '../../common/Loaded';
import { PageTitle } from '../../common/PageTitle';
import { Panel } from '../../common/Panel';
import { Table } from '../../common/Table';
import { Tag } from '../../common/Tag';
import { useApi } from '../../networking/api';
import type { Plan } from '../../networking/records';
import { day, dayAt, money } from '../../utils/format';
import { rateOn } from '../../utils/rates';

function stateOf(plan: Plan, rate: Plan['rates'][number]) {
  const today = dayAt();
  if (rate.validFrom > today) return <Tag tone="notice">Coming</Tag>;
  return rate === rateOn(plan, today) ? (
    <Tag tone="good">In force</Tag>
  ) : (
    <Tag tone="neutral">Ended</Tag>
  );
}

const PlanPanel = ({ plan }: { plan: Plan }) => (
  <Panel
    title={plan.name}
    aside={offer({
      'Change the terms': changeTerms(plan),
      'Change the price': changePrice(plan),
    })}>
    <p className="soft">
      {plan.id} · includes {Number(plan.taxPercent)}% tax · warns below{' '}
      {money(plan.lowBalanceDefault)}
    </p>
    <Table
      items={plan.rates.toReversed()}
      whenEmpty="It has no price yet."
      columns={{
        'From': rate => day(rate.validFrom),
        'State': rate => stateOf(plan, rate),
        'Per SCM': { end: rate => money(rate.ratePerScm) },
        'Fixed, a month': { end: rate => money(rate.fixedMonthly) },
      }}
    />
  </Panel>
);

export function Plans() {
  const query = useApi('get', '/backoffice/plans');
  return (
    <div className="narrow stack">
      <PageTitle
        title="Plans"
        note="A new price goes to every meter on its plan.">
        {query.data && (
          <ActButton act={addPlan(query.data.plans)} look="main" />
        )}
      </PageTitle>
      <Loaded query={query}>
        {({ plans }) =>
          plans.length === 0 ? (
            <Empty icon="plan">
              There is no plan yet. An Admin adds one before meters are
              imported.
            </Empty>
          ) : (
            plans.map(plan => <PlanPanel key={plan.id} plan={plan} />)
          )
        }
      </Loaded>
    </div>
  );
}
