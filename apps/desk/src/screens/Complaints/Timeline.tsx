import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { when } from '../../common/cells';
import { Dialog } from '../../common/Dialog';
import { Loaded } from '../../common/Loaded';
import { fetchFile } from '../../networking/api';
import type { Complaint } from '../../networking/records';
import { actorName, inWords } from '../../utils/format';

type Entry = Complaint['history'][number];

function Picture({ file, alt }: { file: Blob; alt: string }) {
  const show = useCallback(
    (image: HTMLImageElement) => {
      image.src = URL.createObjectURL(file);
      return () => URL.revokeObjectURL(image.src);
    },
    [file],
  );
  return <img ref={show} alt={alt} />;
}

function Photo({ path, name }: { path: string; name: string }) {
  const photo = useQuery({
    queryKey: [path],
    queryFn: () => fetchFile(path),
    staleTime: 'static',
  });
  const [isLarge, setIsLarge] = useState(false);
  return (
    <Loaded query={photo}>
      {file => (
        <>
          <button className="thumbnail" onClick={() => setIsLarge(true)}>
            <Picture file={file} alt={name} />
          </button>
          {isLarge && (
            <Dialog title={name} onDismiss={() => setIsLarge(false)}>
              <div className="stack photo">
                <Picture file={file} alt="As the customer sent it" />
                <button className="button" onClick={() => setIsLarge(false)}>
                  Close
                </button>
              </div>
            </Dialog>
          )}
        </>
      )}
    </Loaded>
  );
}

const CHANGES: Record<Entry['status'], string> = {
  Open: 'raised it',
  InProgress: 'took it',
  Resolved: 'resolved it',
  Reopened: 'reopened it',
  Closed: 'closed it',
};

const deedOf = ({ kind, status }: Entry) =>
  ({ Change: CHANGES[status], Comment: 'wrote', Revision: 'corrected it' })[
    kind
  ];

export const Timeline = ({ complaint }: { complaint: Complaint }) => (
  <ol className="timeline" aria-label="Timeline">
    {complaint.history.map((entry, position) => {
      const words = position === 0 ? complaint.description : entry.note;
      return (
        <li
          key={position}
          className={entry.by === 'Supplier' ? 'ours' : undefined}>
          <p className="soft">
            <b>
              {entry.staff
                ? actorName(entry.staff)
                : `The ${entry.by.toLowerCase()}`}
            </b>{' '}
            {deedOf(entry)} · {when(entry.at)}
            {position === 0 && complaint.correctedAt && ' · as corrected'}
          </p>
          {words && (
            <p className="words" dir="auto">
              {words}
            </p>
          )}
          {Object.entries(entry.before ?? {}).map(([name, value]) => (
            <p key={name} className="soft">
              {inWords(name)} was: <bdi>{value ?? 'none'}</bdi>
            </p>
          ))}
          {position === 0 && (
            <div className="line">
              {complaint.photoUrls.map((path, index) => (
                <Photo key={path} path={path} name={`Photo ${index + 1}`} />
              ))}
            </div>
          )}
        </li>
      );
    })}
  </ol>
);
