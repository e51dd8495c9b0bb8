import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { Problem } from '../../common/Problem';
import { useMember } from '../../hooks/useMember';
import { useShortcuts } from '../../hooks/useShortcuts';
import { api, CallFailed } from '../../networking/api';
import type { Complaint } from '../../networking/records';

interface Draft {
  note: string;
  /** One for each button, or the server would take a resolution for a repeat of the reply. */
  requestIds: { reply: string; resolution: string };
  /** How long the timeline was when the writing began. */
  seenEntries: number;
}

/** Kept while the clerk looks at another page, or signs in again. */
const drafts = new Map<string, Draft>();

window.addEventListener('beforeunload', event => {
  if (drafts.size > 0) event.preventDefault();
});

export function ReplyBox({
  complaint: { reference, history },
  isOpen,
}: {
  complaint: Complaint;
  isOpen: boolean;
}) {
  const { actor } = useMember();
  const key = `${actor} ${reference}`;
  const [draft, setDraft] = useState(drafts.get(key));
  const box = useRef<HTMLTextAreaElement>(null);
  useShortcuts({ r: () => box.current?.focus() });

  function write(note: string) {
    const seenEntries = draft?.seenEntries ?? history.length;
    const requestIds = { reply: newId(), resolution: newId() };
    if (note) drafts.set(key, { note, seenEntries, requestIds });
    else drafts.delete(key);
    setDraft(drafts.get(key));
  }

  const send = useMutation({
    async mutationFn({
      resolves,
      seenEntries,
    }: {
      resolves: boolean;
      seenEntries?: number;
    }) {
      if (!draft?.note.trim()) throw new Error('Write to the customer first.');
      const params = { path: { id: reference } };
      const requestId = draft.requestIds[resolves ? 'resolution' : 'reply'];
      const body = { note: draft.note, requestId, seenEntries };
      await (resolves
        ? api.POST('/backoffice/complaints/{id}/status', {
            params,
            body: { ...body, status: 'Resolved' },
          })
        : api.POST('/backoffice/complaints/{id}/comments', { params, body }));
    },
    onSuccess() {
      write('');
      box.current?.blur();
    },
  });

  function submit(resolves: boolean) {
    const wasWarned =
      send.error instanceof CallFailed &&
      send.error.code === 'ComplaintChanged';
    const hasMissedNews =
      !wasWarned &&
      history.slice(draft?.seenEntries).some(({ staff }) => staff !== actor);
    if (!send.isPending)
      send.mutate({
        resolves,
        seenEntries: hasMissedNews ? draft?.seenEntries : history.length,
      });
  }

  if (!isOpen && !draft) return null;
  return (
    <div className="stack">
      <div className="field">
        <label htmlFor="reply">
          Reply to the customer <kbd aria-hidden="true">R</kbd>
        </label>
        <textarea
          id="reply"
          ref={box}
          rows={3}
          readOnly={send.isPending}
          value={draft?.note ?? ''}
          onChange={event => write(event.target.value)}
          onKeyDown={event => {
            if (event.key === 'Escape') event.currentTarget.blur();
            if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
              submit(false);
          }}
        />
      </div>
      <Problem error={send.error} />
      <div className="line">
        <button
          className="button"
          aria-busy={send.isPending}
          onClick={() => submit(false)}>
          Send reply
        </button>
        <button
          className="button main"
          aria-busy={send.isPending}
          onClick={() => submit(true)}>
          Send and resolve
        </button>
      </div>
    </div>
  );
}
