import { offer } from '../../acts/ActButton';
import { acceptCredit, explainInvoice } from '../../acts/meterActs';
import { findable, linkTo, twoLines } from '../../common/cells';
import { Problem } from '../../common/Problem';
import { Table, type Columns } from '../../common/Table';
import { useApi, type Reply } from '../../networking/api';
import { searchPage } from '../../utils/places';

type Fault = Reply<'/backoffice/audit'>['faults'][number];

function remedyFor({ kind, serial, invoice, message }: Fault) {
  if (invoice)
    return twoLines(
      offer({ Explain: explainInvoice(invoice) }),
      'For Finance, once the cause is known.',
    );
  if (kind === 'UnknownSettings')
    return linkTo('/work/settings', 'Review its settings');
  if (kind === 'MoreCreditThanIssued' && serial)
    return twoLines(
      offer({ 'Accept the credit': acceptCredit(serial, message) }),
      'For Finance, once no lost payment explains it.',
    );
  if (kind === 'Discrepancy' || kind === 'LostCredit')
    return linkTo('/work/differences', 'Settle the difference');
  if (kind === 'ResetNotTaken' && serial)
    return linkTo(searchPage(serial), 'Replace the meter');
  if (kind === 'RefundedButDelivered')
    return 'Ask the customer to pay it again.';
  return 'Pass this to whoever runs the server.';
}

const COLUMNS: Columns<Fault> = {
  About: ({ reference, serial }) =>
    twoLines(findable(reference ?? serial), reference && serial),
  Fault: fault => fault.message,
  Remedy: remedyFor,
};

/** It reads all the books, so it runs only when asked. */
export function Audit() {
  const audit = useApi(
    'get',
    '/backoffice/audit',
    {},
    { enabled: false, retry: false },
  );
  return (
    <>
      <div>
        <button
          className="button main"
          aria-busy={audit.isFetching}
          onClick={() => audit.isFetching || audit.refetch()}>
          {audit.data ? 'Run the audit again' : 'Run the audit'}
        </button>
      </div>
      <Problem error={audit.error} />
      {audit.isSuccess && !audit.isFetching && (
        <Table
          items={audit.data.faults}
          columns={COLUMNS}
          whenEmpty="Every payment, token and meter agrees."
        />
      )}
    </>
  );
}
