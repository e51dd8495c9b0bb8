import { ActButton } from '../../acts/ActButton';
import { removeLink } from '../../acts/meterActs';
import { howLongAgo, linkTo, twoLines } from '../../common/cells';
import { Facts } from '../../common/Facts';
import { Loaded } from '../../common/Loaded';
import { Panel } from '../../common/Panel';
import { useApi } from '../../networking/api';
import type { Supply } from '../../networking/records';
import { day, inWords, money, phone } from '../../utils/format';
import { complaintPage, supplyPage } from '../../utils/places';
import { StatusTag } from '../Complaints/StatusTag';

const span = (from: string, to: string | null) =>
  to ? `${day(from)} to ${day(to)}` : `Since ${day(from)}`;

function LinkedAccounts({ supply }: { supply: Supply }) {
  const { consumerNumber, meterId } = supply;
  const query = useApi('get', '/backoffice/links/{consumerNumber}', {
    params: { path: { consumerNumber }, query: { meterId } },
  });
  return (
    <Panel title="App accounts">
      <Loaded query={query}>
        {({ links }) =>
          links.map(({ user, linkedAt }) => {
            const account = user.phone ?? user.email ?? '';
            return (
              <div key={user.id} className="spread">
                <div>{twoLines(phone(account), span(linkedAt, null))}</div>
                <ActButton act={removeLink(supply, account)}>Unlink</ActButton>
              </div>
            );
          })
        }
      </Loaded>
      {query.data?.links.length === 0 && (
        <p className="soft">None is linked.</p>
      )}
    </Panel>
  );
}

export function Background({ supply }: { supply: Supply }) {
  const { plan, complaints, lastHeardAt, lastSyncAt } = supply;
  const others = supply.tenancies.filter(
    ({ meterId }) => meterId !== supply.meterId,
  );
  const [, ...earlierDevices] = supply.devices;
  return (
    <>
      <Panel title="Details">
        <Facts
          of={{
            'Mobile': phone(supply.mobile),
            'Address': supply.address,
            'Customer': span(supply.openedAt, supply.closedAt),
            'Plan': twoLines(plan.name, `${money(plan.ratePerScm)} per SCM`),
            'Meter': supply.serial,
            'Last on network': lastHeardAt && howLongAgo(lastHeardAt),
            'Last phone sync': lastSyncAt && howLongAgo(lastSyncAt),
          }}
        />
      </Panel>
      <Panel title="Complaints">
        {complaints.length === 0 && (
          <p className="soft">None has been raised.</p>
        )}
        {complaints.map(({ reference, category, status, createdAt }) => (
          <div key={reference} className="spread">
            <div>
              {twoLines(
                linkTo(complaintPage(reference), inWords(category)),
                `${reference} · ${day(createdAt)}`,
              )}
            </div>
            <StatusTag status={status} />
          </div>
        ))}
      </Panel>
      <LinkedAccounts supply={supply} />
      {others.length > 0 && (
        <Panel title="Other tenants">
          {others.map(({ meterId, customerName, openedAt, closedAt }) => (
            <div key={meterId}>
              {twoLines(
                linkTo(supplyPage(meterId), customerName),
                span(openedAt, closedAt),
              )}
            </div>
          ))}
        </Panel>
      )}
      {earlierDevices.length > 0 && (
        <Panel title="Earlier meters">
          {earlierDevices.map(({ serial, startedAt, endedAt }) => (
            <div key={serial + startedAt}>
              {twoLines(serial, span(startedAt, endedAt))}
            </div>
          ))}
        </Panel>
      )}
    </>
  );
}
