import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Field, type Typed } from '../../common/Field';
import { PageTitle } from '../../common/PageTitle';
import { Panel } from '../../common/Panel';
import { Problem } from '../../common/Problem';
import { fetchFile } from '../../networking/api';
import { dayAt, inWords } from '../../utils/format';
import { saveFile } from '../../utils/saveFile';

const FILES = {
  payments:
    'Each sum that came in or went back, from the ledger. Refunds are negative.',
  balances:
    "Each supply's credit: paid in, put on the meter, still waiting and owed, with its present balance.",
  complaints:
    "Each complaint raised, with its times, who took it and the customer's words.",
};

function Export({
  kind,
  holds,
  form,
}: {
  kind: string;
  holds: string;
  form: UseFormReturn<Typed>;
}) {
  const download = useMutation({
    async mutationFn(period: Typed) {
      const name = `${kind}-${period.from}-to-${period.to}.csv`;
      saveFile(
        await fetchFile(
          `/backoffice/exports/${kind}?${new URLSearchParams(period)}`,
        ),
        name,
      );
      return name;
    },
  });
  return (
    <Panel
      title={inWords(kind)}
      aside={
        <button
          className="button"
          aria-busy={download.isPending}
          onClick={form.handleSubmit(
            period => download.isPending || download.mutate(period),
          )}>
          Download {kind}
        </button>
      }>
      <p className="soft">{holds}</p>
      {download.isSuccess && (
        <p className="banner good" role="status">
          Saved as {download.data}
        </p>
      )}
      <Problem error={download.error} />
    </Panel>
  );
}

export function Exports() {
  const form = useForm<Typed>({
    defaultValues: { from: `${dayAt().slice(0, 7)}-01`, to: dayAt() },
  });
  return (
    <div className="narrow stack">
      <PageTitle
        title="Exports"
        note="CSV files for a spreadsheet. Both days are included."
      />
      <div className="fields">
        <Field form={form} name="from" label="First day" type="date" />
        <Field form={form} name="to" label="Last day" type="date" />
      </div>
      {Object.entries(FILES).map(([kind, holds]) => (
        <Export key={kind} {...{ kind, holds, form }} />
      ))}
    </div>
  );
}
