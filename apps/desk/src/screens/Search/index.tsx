import { Redirect, useParams } from 'wouter';
import { linkTo, twoLines } from '../../common/cells';
import { Facts } from '../../common/Facts';
import { Loaded } from '../../common/Loaded';
import { PageTitle } from '../../common/PageTitle';
import { Panel } from '../../common/Panel';
import { Table, type Columns } from '../../common/Table';
import { Tag } from '../../common/Tag';
import { useApi, type Reply } from '../../networking/api';
import { day, inWords, money, phone } from '../../utils/format';
import { complaintPage, paymentPage, supplyPage } from '../../utils/places';

type Found = Reply<'/backoffice/consumers'>['items'][number];

function pageOf({ meterId, matchedBy, reference }: Found): string {
  if (!reference) return supplyPage(meterId);
  return matchedBy === 'Complaint'
    ? complaintPage(reference)
    : paymentPage(meterId, reference);
}

const COLUMNS: Columns<Found> = {
  'Customer': found =>
    twoLines(linkTo(pageOf(found), found.customerName), found.address),
  'Consumer number': found => found.consumerNumber,
  'Mobile': found => phone(found.mobile),
  'Found by': found => inWords(found.matchedBy),
  'Balance': {
    end: ({ closedAt, balance }) =>
      closedAt ? (
        <Tag tone="neutral">Left {day(closedAt)}</Tag>
      ) : (
        money(balance)
      ),
  },
};

const WAYS = (
  <div className="narrow">
    <Panel title="Ask the caller for any one of these">
      <Facts
        of={{
          'Mobile': 'The registered one, or one that signs in to the app',
          'Consumer number': 'On their invoice',
          'Serial': 'On the front of the meter',
          'Name': 'The start of their first name or surname',
          'Payment reference': 'On their receipt',
          'Complaint reference': 'Such as C-100042',
        }}
      />
    </Panel>
  </div>
);

const focusFirst = (list: HTMLElement | null) =>
  list?.querySelector('a')?.focus();

function Results({ text }: { text: string }) {
  // Never from memory: after a move, the same number is another customer's.
  const search = useApi(
    'get',
    '/backoffice/consumers',
    { params: { query: { q: text } } },
    { gcTime: 0 },
  );
  const [only, other] = search.data?.items ?? [];
  if (only && !other) return <Redirect to={pageOf(only)} replace />;
  return (
    <>
      <PageTitle
        title={`Results for “${text}”`}
        note={
          search.data?.more &&
          'There are more. Type more of the name, or ask for a number.'
        }
      />
      <Loaded query={search}>
        {({ items }) => (
          <div className={only ? 'panel' : 'panel narrow'} ref={focusFirst}>
            <Table
              items={items}
              columns={COLUMNS}
              whenEmpty="Nothing matches. Numbers and references must be whole."
            />
          </div>
        )}
      </Loaded>
      {search.data && !only && WAYS}
    </>
  );
}

export function Search() {
  const { chosen } = useParams();
  if (chosen) return <Results key={chosen} text={decodeURIComponent(chosen)} />;
  return (
    <>
      <PageTitle
        title="Find a caller"
        note="Type it above as they say it, and press Enter."
      />
      {WAYS}
    </>
  );
}
