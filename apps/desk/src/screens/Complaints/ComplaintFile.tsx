import { closesAt, isOpen } from '@smart-gas-meter/domain/complaintStates';
import { useMutation } from '@tanstack/react-query';
import { howLongAgo, linkTo, twoLines } from '../../common/cells';
import { Facts } from '../../common/Facts';
import { Icon } from '../../common/Icon';
import { Loaded } from '../../common/Loaded';
import { Panel } from '../../common/Panel';
import { Problem } from '../../common/Problem';
import { Tag } from '../../common/Tag';
import { useMember } from '../../hooks/useMember';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useSupply } from '../../hooks/useSupply';
import { api, useApi } from '../../networking/api';
import { LIVE } from '../../networking/cache';
import type { Complaint } from '../../networking/records';
import { actorName, inWords, money, phone, time } from '../../utils/format';
import { complaintPage, supplyPage } from '../../utils/places';
import { PaymentPanel } from '../Supply/PaymentPanel';
import { adviceFor } from '../Supply/wording';
import { ReplyBox } from './ReplyBox';
import { StatusTag } from './StatusTag';
import { Timeline } from './Timeline';

function Conversation({ complaint }: { complaint: Complaint }) {
  const { reference, category, status, takenBy, resolvedAt, history } =
    complaint;
  const { actor } = useMember();
  const take = useMutation({
    mutationFn: () =>
      api.POST('/backoffice/complaints/{id}/take', {
        params: { path: { id: reference } },
        body: { seenEntries: history.length, from: takenBy ?? undefined },
      }),
  });
  const canTake = isOpen(status) && takenBy !== actor;
  // Taking over from a colleague is never one stray key.
  useShortcuts(
    canTake && !takenBy && !take.isPending ? { t: take.mutate } : {},
  );

  return (
    <section className="panel stack" aria-label={`Complaint ${reference}`}>
      <div className="spread unbroken">
        <div>
          <h2 className="headline">
            {category === 'Leak' ? 'Gas leak' : inWords(category)}
          </h2>
          <p className="line soft">
            {reference}
            <StatusTag status={status} />
            {complaint.overdue && <Tag tone="problem">Overdue</Tag>}
            {takenBy && (
              <span>
                Taken by {takenBy === actor ? 'you' : actorName(takenBy)}
              </span>
            )}
          </p>
        </div>
        {canTake && (
          <button
            className={takenBy ? 'button' : 'button main'}
            aria-busy={take.isPending}
            onClick={() => take.isPending || take.mutate()}>
            {takenBy ? 'Take over' : 'Take'}
            {!takenBy && <kbd aria-hidden="true">T</kbd>}
          </button>
        )}
      </div>
      <Problem error={take.error} />
      {category === 'Leak' && isOpen(status) && (
        <div className="banner problem">
          <Icon name="warning" />
          <div>
            <b>{complaint.address || 'No address is on record: ask for it.'}</b>
            <p>
              Send an engineer, and reach{' '}
              {phone(complaint.contact ?? complaint.registeredMobile)}.
            </p>
          </div>
        </div>
      )}
      <Timeline complaint={complaint} />
      {status === 'Resolved' && resolvedAt && !complaint.reopenedAt && (
        <p className="soft">
          The customer can reopen it until{' '}
          {time(closesAt(resolvedAt).toISOString())}.
        </p>
      )}
      <ReplyBox complaint={complaint} isOpen={isOpen(status)} />
    </section>
  );
}

const related = (other: Complaint['followUp']) =>
  other && linkTo(complaintPage(other.reference), other.reference);

function Caller({ complaint }: { complaint: Complaint }) {
  const { meterId, contact, registeredMobile, paymentReference } = complaint;
  const supply = useSupply(meterId);
  const position = supply.data?.money;
  return (
    <div className="stack side">
      <Panel title="Customer">
        <Facts
          of={{
            'Name': linkTo(supplyPage(meterId), complaint.customerName),
            'Consumer no.': complaint.consumerNumber,
            'Mobile': phone(registeredMobile),
            'Raised by':
              contact && contact !== registeredMobile && phone(contact),
            'Address': complaint.address,
            'Balance':
              position &&
              twoLines(money(position.balance), howLongAgo(position.balanceAt)),
            'Valve': supply.data && (supply.data.valveOpen ? 'Open' : 'Closed'),
            'Follows': related(complaint.followUpOf),
            'Followed by': related(complaint.followUp),
          }}
        />
        <Loaded query={supply}>
          {loaded => {
            const [tone, headline] = adviceFor(loaded);
            return <p className={`banner ${tone}`}>{headline}</p>;
          }}
        </Loaded>
      </Panel>
      {paymentReference && (
        <PaymentPanel reference={paymentReference} supply={supply.data} />
      )}
    </div>
  );
}

export function ComplaintFile({ reference }: { reference: string }) {
  const query = useApi(
    'get',
    '/backoffice/complaints/{id}',
    { params: { path: { id: reference } } },
    LIVE,
  );
  return (
    <div className="stack">
      <Loaded query={query}>
        {complaint => (
          <div className="with-side">
            <Conversation complaint={complaint} />
            <Caller complaint={complaint} />
          </div>
        )}
      </Loaded>
    </div>
  );
}
