import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Facts } from '../../common/Facts';
import { PageTitle } from '../../common/PageTitle';
import { Tabs } from '../../common/Tabs';
import { useMember } from '../../hooks/useMember';
import { inWords } from '../../utils/format';
import { FILE_KINDS } from './fileKinds';
import { LAST_UPLOAD, uploadFile, type Upload } from './uploadFile';
import { UploadReport } from './UploadReport';

export function Uploads() {
  const { may } = useMember();
  const [kind, setKind] = useState(FILE_KINDS[0]);
  const { mutate: begin } = useMutation({ mutationFn: uploadFile });
  const { data: upload } = useQuery<Upload>({
    queryKey: LAST_UPLOAD,
    queryFn: skipToken,
    gcTime: Infinity,
    structuralSharing: false,
  });
  const headings = (optional: boolean) =>
    Object.entries(kind.sheet.columns)
      .filter(([, { isOptional = false }]) => isOptional === optional)
      .map(([name]) => inWords(name))
      .join(', ');

  return (
    <div className="narrow stack">
      <PageTitle
        title="Uploads"
        note="CSV files, as a spreadsheet saves them. Sending one twice does no harm."
      />
      <Tabs
        label="Kind of file"
        choices={FILE_KINDS.filter(({ call }) => may(call))}
        chosen={kind}
        wordsOf={({ name }) => name}
        onChoose={setKind}
      />
      <form
        className="panel stack"
        onSubmit={event => {
          event.preventDefault();
          begin({
            kind,
            file: new FormData(event.currentTarget).get('file') as File,
            options: {},
          });
          event.currentTarget.reset();
        }}>
        <p>{kind.about}</p>
        <Facts of={{ Columns: headings(false), Optional: headings(true) }} />
        <div className="spread">
          <input
            type="file"
            name="file"
            aria-label="File"
            accept=".csv,.tsv,.txt"
            required
          />
          <button className="button main" disabled={upload && !upload.hasEnded}>
            Upload
          </button>
        </div>
      </form>
      {upload && (
        <UploadReport
          upload={upload}
          onAnswer={answer =>
            begin({
              kind: upload.kind,
              file: upload.file,
              options: { ...upload.options, ...answer },
            })
          }
        />
      )}
    </div>
  );
}
