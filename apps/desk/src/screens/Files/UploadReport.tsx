import type { SettlementResult } from '@smart-gas-meter/domain/wire/settlements';
import {
  SheetError,
  type Doubt,
  type SheetOptions,
} from '@smart-gas-meter/sheets/problems';
import { findable, linkTo } from '../../common/cells';
import { Panel } from '../../common/Panel';
import { Problem } from '../../common/Problem';
import { Table } from '../../common/Table';
import { count, day, inWords, money } from '../../utils/format';
import type { Upload } from './uploadFile';

const ANSWERS: Record<Doubt, Record<string, SheetOptions>> = {
  dateOrder: {
    'The day comes first': { dateOrder: 'dmy' },
    'The month comes first': { dateOrder: 'mdy' },
  },
  decimalMark: {
    'Decimals follow a point': { decimalMark: '.' },
    'Decimals follow a comma': { decimalMark: ',' },
  },
};

const Comparison = ({
  from,
  to,
  differenceCount,
  differences,
}: SettlementResult) => (
  <>
    <h3>
      {count(differenceCount, 'difference')}
      {from && to && ` from ${day(from)} to ${day(to)}`}
    </h3>
    {differenceCount > 0 && (
      <p className="soft">
        Money that came and was never credited goes to{' '}
        {linkTo('/work/differences', 'Settlement differences')}. Take any other
        up with the processor.
      </p>
    )}
    <Table
      items={differences}
      whenEmpty="The file and our payments agree."
      columns={{
        'Reference': one => findable(one.reference),
        'Difference': one => one.message,
        'In the file': { end: one => money(one.settled) },
        'Ours': { end: one => money(one.paid) },
      }}
    />
  </>
);

export function UploadReport({
  upload,
  onAnswer,
}: {
  upload: Upload;
  onAnswer(answer: SheetOptions): void;
}) {
  const { progress, counts, refused, error, hasEnded } = upload;
  const doubt =
    error instanceof SheetError
      ? error.settledBy
      : refused.find(row => row.settledBy)?.settledBy;
  const tallies = Object.entries(counts)
    .filter(([, rows]) => rows > 0)
    .map(
      ([name, rows]) => `${count(rows, 'row')} ${inWords(name).toLowerCase()}`,
    );
  const tone = !hasEnded
    ? 'notice'
    : error || refused.length || upload.settlement?.differenceCount
      ? 'caution'
      : 'good';
  return (
    <Panel title={upload.file.name}>
      {!hasEnded && (
        <progress
          aria-label="Progress"
          max={progress.total}
          value={progress.total && progress.rows}
        />
      )}
      {progress.rows > 0 && (
        <p className={`banner ${tone}`} role="status">
          {count(progress.rows, 'row')}{' '}
          {progress.stage === 'done' ? 'read' : progress.stage}
          {tallies.length > 0 && `: ${tallies.join(', ')}`}.
        </p>
      )}
      <Problem error={error} />
      {upload.notes.map(note => (
        <p key={note} className="soft">
          {note}
        </p>
      ))}
      {hasEnded && doubt && (
        <div className="line">
          Read it again:
          {Object.entries(ANSWERS[doubt]).map(([words, answer]) => (
            <button
              key={words}
              className="button small"
              onClick={() => onAnswer(answer)}>
              {words}
            </button>
          ))}
        </div>
      )}
      {refused.length > 0 && (
        <Table
          items={refused}
          whenEmpty=""
          columns={{
            'Line': row => row.line,
            'Why it was refused': row => row.cause,
          }}
        />
      )}
      {(counts.refused ?? 0) > refused.length && (
        <p className="soft">
          These are the first {count(refused.length, 'refused row')}.
        </p>
      )}
      {upload.settlement && <Comparison {...upload.settlement} />}
    </Panel>
  );
}
