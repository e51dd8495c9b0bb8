import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { linkTo, twoLines, when } from '../../common/cells';
import { Field, type Typed } from '../../common/Field';
import { PageTitle } from '../../common/PageTitle';
import { PagedTable, type Columns } from '../../common/Table';
import { Tag } from '../../common/Tag';
import { usePages } from '../../hooks/usePages';
import { api, type Reply } from '../../networking/api';
import { actorName, inWords } from '../../utils/format';
import { supplyPage } from '../../utils/places';

type Action = Reply<'/backoffice/actions'>['items'][number];

const TONES = { Done: 'good', Refused: 'neutral', Unknown: 'caution' } as const;

const isOurId = (text: string) => /^[\da-f-]{36}$/.test(text);

function about({ call, subject, record }: Action) {
  if (subject && call.includes('/supplies/'))
    return linkTo(supplyPage(subject), 'Their supply');
  return !subject || isOurId(subject) || subject === record
    ? record
    : twoLines(subject, record);
}

const COLUMNS: Columns<Action> = {
  Who: action => twoLines(actorName(action.by), when(action.at)),
  What: ({ what, call, subject, details }) => (
    <details>
      <summary>{what}</summary>
      <pre>{`${call} ${subject ?? ''}\n${JSON.stringify(details, null, 2)}`}</pre>
    </details>
  ),
  About: about,
  Why: action => action.why,
  Outcome: ({ outcome, refusal }) =>
    twoLines(
      <Tag tone={TONES[outcome]}>{outcome}</Tag>,
      refusal && inWords(refusal),
    ),
};

export function ActionLog() {
  const [filter, setFilter] = useState<Typed>({ by: '', subject: '' });
  const form = useForm<Typed>({ defaultValues: filter });
  const pages = usePages(['actions', filter], ({ cursor }) =>
    api.GET('/backoffice/actions', {
      params: { query: { ...filter, cursor: Number(cursor) || undefined } },
    }),
  );
  return (
    <>
      <PageTitle
        title="Action log"
        note="Every change by page, command or key. Nobody can edit it."
      />
      <form
        className="fields narrow"
        onSubmit={form.handleSubmit(typed => setFilter(typed))}>
        <Field
          form={form}
          name="by"
          label="Who"
          optional
          hint="An e-mail address, or key"
        />
        <Field
          form={form}
          name="subject"
          label="About"
          optional
          hint="A consumer number, serial or reference"
        />
        <button className="button">Filter</button>
      </form>
      <div className="panel stack">
        <PagedTable
          pages={pages}
          columns={COLUMNS}
          whenEmpty="No such change is logged."
        />
      </div>
    </>
  );
}
