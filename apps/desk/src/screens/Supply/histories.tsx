import { useMutation } from '@tanstack/react-query';
import { linkTo, twoLines, when } from '../../common/cells';
import { Problem } from '../../common/Problem';
import { PagedTable } from '../../common/Table';
import { Tag } from '../../common/Tag';
import { usePages } from '../../hooks/usePages';
import { api, fetchFile } from '../../networking/api';
import { LIVE } from '../../networking/cache';
import type { Supply } from '../../networking/records';
import { inWords, money, month } from '../../utils/format';
import { paymentPage } from '../../utils/places';
import { saveFile } from '../../utils/saveFile';
import { paymentTag } from './PaymentPanel';

export function Payments({ supply }: { supply: Supply }) {
  const { meterId } = supply;
  const pages = usePages(
    ['payments', meterId],
    query =>
      api.GET('/backoffice/supplies/{meterId}/payments', {
        params: { path: { meterId }, query },
      }),
    LIVE,
  );
  return (
    <PagedTable
      pages={pages}
      whenEmpty="Nobody has paid into this supply. If the caller has a receipt, search for its reference."
      columns={{
        'Reference': ({ reference }) =>
          linkTo(paymentPage(meterId, reference), reference),
        'When': payment => when(payment.createdAt),
        'Method': ({ method }) => (method === 'Gateway' ? 'Online' : method),
        'Where it is': payment => paymentTag(payment, supply),
        'Amount': { end: payment => money(payment.amount) },
      }}
    />
  );
}

export function Ledger({ supply: { meterId } }: { supply: Supply }) {
  const pages = usePages(['ledger', meterId], ({ cursor }) =>
    api.GET('/backoffice/supplies/{meterId}/ledger', {
      params: {
        path: { meterId },
        query: { cursor: Number(cursor) || undefined },
      },
    }),
  );
  return (
    <PagedTable
      pages={pages}
      whenEmpty="No credit has moved yet."
      columns={{
        When: entry => twoLines(when(entry.at), `by ${entry.by}`),
        Cause: entry => twoLines(inWords(entry.cause), entry.note),
        Reference: entry => entry.reference,
        Moved: ({ from, to }) => `${inWords(from)} → ${inWords(to)}`,
        Credit: { end: entry => money(entry.amount) },
      }}
    />
  );
}

function InvoiceButton({ supply, of }: { supply: Supply; of: string }) {
  const download = useMutation({
    mutationFn: () =>
      fetchFile(`/backoffice/supplies/${supply.meterId}/statements/${of}/pdf`),
    onSuccess: pdf =>
      saveFile(pdf, `invoice-${supply.consumerNumber}-${of}.pdf`),
  });
  return (
    <>
      <button
        className="button small"
        aria-label={`PDF of ${month(of)}`}
        aria-busy={download.isPending}
        onClick={() => download.mutate()}>
        PDF
      </button>
      <Problem error={download.error} />
    </>
  );
}

export function Statements({ supply }: { supply: Supply }) {
  const { meterId } = supply;
  const pages = usePages(['statements', meterId], query =>
    api.GET('/backoffice/supplies/{meterId}/statements', {
      params: { path: { meterId }, query },
    }),
  );
  return (
    <PagedTable
      pages={pages}
      whenEmpty="The first statement comes when this month ends."
      columns={{
        'Month': statement => month(statement.month),
        'Status': ({ status, due }) =>
          status === 'Due' ? (
            <Tag tone="caution">{money(due)} due</Tag>
          ) : (
            <Tag tone="good">{status}</Tag>
          ),
        'Gas used': { end: statement => `${statement.consumptionScm} SCM` },
        'Amount': { end: statement => money(statement.amount) },
        'Invoice': {
          end: statement => (
            <InvoiceButton supply={supply} of={statement.month} />
          ),
        },
      }}
    />
  );
}
