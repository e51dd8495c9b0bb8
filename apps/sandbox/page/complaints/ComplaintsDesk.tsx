import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { Page } from '@smart-gas-meter/domain/wire/common';
import type { QueuedComplaint } from '@smart-gas-meter/domain/wire/complaints';
import { useState } from 'react';
import { Card } from '../parts/Card';
import { Tag } from '../parts/Tag';
import { usePolled } from '../sandboxApi';
import { shownTime } from '../wording';
import { ComplaintFile } from './ComplaintFile';
import { CATEGORY_WORDS, STATUS_LOOKS } from './wording';
import './complaints.css';

const MOST_SHOWN = 200;
const FILTERS = {
  All: 'status=All',
  Waiting: 'status=Waiting',
  Overdue: 'overdue=true',
  Leaks: 'status=All&category=Leak',
};

function Summary({ complaint }: { complaint: QueuedComplaint }) {
  const { reference, category, status, customerName, answerBy, overdue } =
    complaint;
  const { words, tone } = STATUS_LOOKS[status];
  return (
    <>
      <div>
        <b>
          {reference} · {CATEGORY_WORDS[category]}
        </b>
        <p className="soft">
          {customerName}
          {isOpen(status) && ` · due ${shownTime(answerBy)}`}
        </p>
      </div>
      <span className="chips">
        {overdue && <Tag tone="problem">Overdue</Tag>}
        <Tag tone={tone}>{words}</Tag>
      </span>
    </>
  );
}

export function ComplaintsDesk() {
  const [filter, setFilter] = useState(FILTERS.All);
  const [openId, setOpenId] = useState<string>();
  const { data } = usePolled<Page<QueuedComplaint>>(
    `/backoffice/complaints?limit=${MOST_SHOWN}&${filter}`,
  );
  const queue = data?.items ?? [];
  const shownId = openId ?? queue[0]?.id;
  return (
    <Card title="Complaints desk" note="You are the supplier">
      <div className="chips" role="group" aria-label="Show">
        {Object.entries(FILTERS).map(([name, query]) => (
          <button
            key={name}
            type="button"
            className="chip filter"
            aria-pressed={query === filter}
            onClick={() => setFilter(query)}>
            {name}
          </button>
        ))}
      </div>
      {queue.length === 0 ? (
        <p className="empty">
          None here. Sign in on the phone and raise one under Complaints.
        </p>
      ) : (
        <ul className="rows">
          {queue.map(complaint => {
            const shown = complaint.id === shownId;
            return (
              // Working on one keeps it open, wherever the queue then puts it.
              <li
                key={complaint.id}
                onFocus={() => shown && setOpenId(complaint.id)}>
                <button
                  type="button"
                  className="row unbroken complaint-row"
                  aria-expanded={shown}
                  onClick={() => setOpenId(shown ? '' : complaint.id)}>
                  <Summary complaint={complaint} />
                </button>
                {shown && <ComplaintFile complaint={complaint} />}
              </li>
            );
          })}
        </ul>
      )}
      {data?.nextCursor && (
        <p className="soft">
          These are the first {MOST_SHOWN}. The command “complaints list” gives
          them all.
        </p>
      )}
    </Card>
  );
}
