import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { useState } from 'react';
import { Link, Redirect, useLocation, useParams } from 'wouter';
import { howLongAgo } from '../../common/cells';
import { Empty } from '../../common/Empty';
import { Loaded } from '../../common/Loaded';
import { ShowMore } from '../../common/Table';
import { Tabs } from '../../common/Tabs';
import { Tag } from '../../common/Tag';
import { useMember } from '../../hooks/useMember';
import { STAGES, useQueue, type Stage } from '../../hooks/useQueue';
import { useShortcuts } from '../../hooks/useShortcuts';
import type { Complaint } from '../../networking/records';
import { actorName, inWords } from '../../utils/format';
import { complaintPage } from '../../utils/places';
import { ComplaintFile } from './ComplaintFile';
import { StatusTag } from './StatusTag';

const reveal = (row: HTMLElement | null) =>
  void row?.scrollIntoView({ block: 'nearest' });

function urgencyOf({
  category,
  overdue,
  createdAt,
  reopenedAt,
  answerBy,
}: Complaint) {
  // "Due in 23 hours" would suggest that a leak can wait.
  if (category === 'Leak')
    return (
      <span className="wrong">
        Reported {howLongAgo(reopenedAt ?? createdAt)}
      </span>
    );
  return (
    <span className={overdue ? 'wrong' : undefined}>
      {overdue ? 'Was due' : 'Due'} {howLongAgo(answerBy)}
    </span>
  );
}

function QueueRow({
  complaint,
  isChosen,
}: {
  complaint: Complaint;
  isChosen: boolean;
}) {
  const { reference, category, status, takenBy } = complaint;
  const { actor } = useMember();
  return (
    <li ref={isChosen ? reveal : null}>
      <Link
        href={complaintPage(reference)}
        className="queued"
        aria-current={isChosen}>
        <span className="spread">
          {category === 'Leak' ? (
            <Tag tone="problem">Gas leak</Tag>
          ) : (
            <b>{inWords(category)}</b>
          )}
          <StatusTag status={status} />
        </span>
        <span className="clipped">
          <bdi>{complaint.customerName}</bdi> ·{' '}
          <bdi>
            {(category === 'Leak' && complaint.address) ||
              complaint.description}
          </bdi>
        </span>
        <span className="soft clipped">
          {isOpen(status) ? urgencyOf(complaint) : reference}
          {' · '}
          {takenBy === actor ? 'Yours' : actorName(takenBy ?? 'Not taken')}
        </span>
      </Link>
    </li>
  );
}

export function Complaints() {
  const { chosen } = useParams();
  const [, navigate] = useLocation();
  const [status, setStatus] = useState<Stage>('Waiting');
  const pages = useQueue(status);
  const queue = pages.data ?? [];

  function step(by: number) {
    const next =
      queue[
        Math.max(
          0,
          queue.findIndex(({ reference }) => reference === chosen) + by,
        )
      ];
    if (next) navigate(complaintPage(next.reference), { replace: true });
  }
  useShortcuts({ j: () => step(1), k: () => step(-1) });

  return (
    <div className="with-list">
      <section className="stack queue" aria-label="Queue">
        <h1>Complaints</h1>
        <Tabs
          label="Show"
          choices={STAGES}
          chosen={status}
          wordsOf={inWords}
          onChoose={setStatus}
        />
        <Loaded query={pages}>
          {items =>
            items.length === 0 ? (
              <Empty icon="tick">{`No complaint is ${status.toLowerCase()}.`}</Empty>
            ) : (
              <ul>
                {items.map(one => (
                  <QueueRow
                    key={one.id}
                    complaint={one}
                    isChosen={one.reference === chosen}
                  />
                ))}
              </ul>
            )
          }
        </Loaded>
        <ShowMore pages={pages} />
      </section>
      {chosen ? (
        <ComplaintFile key={chosen} reference={chosen} />
      ) : queue[0] && !pages.isFetching ? (
        <Redirect to={complaintPage(queue[0].reference)} replace />
      ) : (
        <div className="panel" hidden={pages.data?.length !== 0}>
          <Empty icon="complaint">
            New complaints appear here by themselves, leaks first.
          </Empty>
        </div>
      )}
    </div>
  );
}
