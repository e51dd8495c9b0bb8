import {
  closesAt,
  isOpen,
  supplierMoves,
} from '@smart-gas-meter/domain/complaintStates';
import type { QueuedComplaint } from '@smart-gas-meter/domain/wire/complaints';
import { useState } from 'react';
import { useSandboxAction } from '../sandboxApi';
import { shownTime } from '../wording';
import { STATUS_LOOKS } from './wording';

function Answer({ complaint }: { complaint: QueuedComplaint }) {
  const { act, busy, problem } = useSandboxAction();
  const [note, setNote] = useState('');
  async function send(action: 'status' | 'comments', fields: object = {}) {
    const path = `/backoffice/complaints/${complaint.id}/${action}`;
    if (await act('POST', path, { ...fields, note })) setNote('');
  }
  return (
    <>
      <textarea
        className="field"
        rows={2}
        aria-label="Note to the customer"
        placeholder="Note to the customer"
        value={note}
        onChange={event => setNote(event.target.value)}
      />
      <div className="chips">
        {supplierMoves(complaint.status).map(status => (
          <button
            key={status}
            type="button"
            className={status === 'Resolved' ? 'chip main' : 'chip'}
            disabled={busy}
            onClick={() => send('status', { status })}>
            {status === 'Resolved' ? 'Resolve' : 'Start work'}
          </button>
        ))}
        <button
          type="button"
          className="chip"
          disabled={busy || !note.trim()}
          onClick={() => send('comments')}>
          Reply only
        </button>
      </div>
      {problem && (
        <p className="banner" role="alert">
          {problem}
        </p>
      )}
    </>
  );
}

/** One complaint as the supplier sees it. */
export function ComplaintFile({ complaint }: { complaint: QueuedComplaint }) {
  const { status, resolvedAt, paymentReference, followUpOf, photoUrls } =
    complaint;
  const facts = [
    complaint.consumerNumber,
    complaint.contact ?? 'Account deleted',
    paymentReference && `Payment ${paymentReference}`,
    followUpOf && `Follows ${followUpOf.reference}`,
  ];
  return (
    <div className="complaint-file">
      <p className="soft">{facts.filter(Boolean).join(' · ')}</p>
      <p className="written">{complaint.description}</p>
      {photoUrls.length > 0 && (
        <div className="chips">
          {photoUrls.map((url, index) => (
            <a
              key={url}
              href={`/sandbox${url}`}
              target="_blank"
              rel="noreferrer">
              <img src={`/sandbox${url}`} alt={`Photo ${index + 1}`} />
            </a>
          ))}
        </div>
      )}
      <ol>
        {complaint.history.map((entry, position) => (
          <li key={position}>
            <b>
              {entry.kind === 'Change'
                ? STATUS_LOOKS[entry.status].words
                : entry.by}
              {entry.kind === 'Revision' && ' changed the details'}
            </b>{' '}
            <span className="soft">{shownTime(entry.at)}</span>
            {entry.note && <p className="written">{entry.note}</p>}
          </li>
        ))}
      </ol>
      {isOpen(status) && <Answer complaint={complaint} />}
      {status === 'Resolved' && resolvedAt && (
        <p className="soft">
          It closes by itself on {shownTime(closesAt(resolvedAt).toISOString())}
          . Move the clock to see that.
        </p>
      )}
    </div>
  );
}
