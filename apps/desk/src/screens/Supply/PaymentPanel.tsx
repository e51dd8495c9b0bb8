import { useMutation } from '@tanstack/react-query';
import { offer } from '../../acts/ActButton';
import { remediesFor } from '../../acts/paymentActs';
import { when } from '../../common/cells';
import { Digits } from '../../common/Digits';
import { Facts } from '../../common/Facts';
import { Loaded } from '../../common/Loaded';
import { Panel } from '../../common/Panel';
import { Problem } from '../../common/Problem';
import { Tag } from '../../common/Tag';
import { api, useApi } from '../../networking/api';
import { LIVE } from '../../networking/cache';
import type { Payment, Supply } from '../../networking/records';
import { money } from '../../utils/format';
import { failureOf, whereIs } from './wording';

const tokenOf = (reference: string, supply?: Supply) =>
  supply?.money.tokens.find(token => token.paymentReference === reference);

export function paymentTag(payment: Payment, supply?: Supply) {
  const [tone, words] = whereIs(
    payment,
    tokenOf(payment.reference, supply)?.place,
  );
  return <Tag tone={tone}>{words}</Tag>;
}

export function PaymentPanel({
  reference,
  supply,
}: {
  reference: string;
  supply?: Supply;
}) {
  const about = { params: { path: { reference } } };
  const query = useApi('get', '/backoffice/payments/{reference}', about, LIVE);
  const check = useMutation({
    mutationFn: () => api.POST('/backoffice/payments/{reference}/check', about),
  });
  const token = tokenOf(reference, supply);
  return (
    <Panel title={`Payment ${reference}`}>
      <Loaded query={query}>
        {file => (
          <>
            <div className="spread">
              <b>{money(file.amount)}</b>
              {paymentTag(file, supply)}
            </div>
            {token?.place === 'Waiting' && <Digits token={token.token} />}
            <Facts
              of={{
                'Method':
                  file.method === 'Gateway'
                    ? file.guest
                      ? 'Quick Pay'
                      : 'App, signed in'
                    : file.method,
                'Started': !file.paidAt && when(file.createdAt),
                'Paid': file.paidAt && when(file.paidAt),
                'Delivered': file.creditedAt && when(file.creditedAt),
                'Cause': !file.creditedAt && failureOf(file),
                'Refund':
                  file.refund && `${file.refund.state}: ${file.refund.note}`,
                'Closed by staff': file.closingNote,
                'At the gateway': file.method === 'Gateway' && (
                  <span className="soft">{file.gatewayRef}</span>
                ),
              }}
            />
            {offer(remediesFor(file))}
            {!file.paidAt && (
              <button
                className="button small"
                aria-busy={check.isPending}
                onClick={() => check.mutate()}>
                Ask the gateway now
              </button>
            )}
            {check.isSuccess && (
              <p className="soft" role="status">
                This is the gateway's latest word.
              </p>
            )}
            <Problem error={check.error} />
          </>
        )}
      </Loaded>
    </Panel>
  );
}
