import {
  MOST_ACTS_IN_BATCH,
  type ActsResult,
} from '@smart-gas-meter/domain/wire/supplyActs';
import { z } from 'zod';
import type { Api } from '../../http/api';
import {
  readRow,
  rejectedRowsSchema,
  RowProblem,
} from '../../http/supplierFields';
import type { Services } from '../../services';
import { consumerNumberField, lineField } from '../fields';
import { asRowProblem, doOnce, requestIdOf, type Act } from './act';
import { move } from './move';
import { replaceMeter } from './replaceMeter';
import { moveFields, replacementFields } from './schemas';

/** A home can fall empty twice, so only the supplier's own job number tells a repeat from a new act. */
const job = {
  consumerNumber: consumerNumberField,
  // A sheet's "Total" row has no name, and must not leave a home empty.
  job: lineField(1, 100).refine(
    number => /\d/.test(number),
    'has no number in it',
  ),
};
type Job = { consumerNumber: string; job: string; note?: string };

/** Saving a file in a spreadsheet can group a number's digits, and drop its leading zeros. */
const plainJob = (number: string) =>
  number.toLowerCase().replace(/^0+|[,.](?=\d{3}\b)/g, '');

/** A file gives an empty cell as empty text. */
const withoutBlanks = (row: unknown) =>
  Object.fromEntries(
    Object.entries(row ?? {}).filter(([, cell]) => cell !== ''),
  );

const resultSchema = z.object({
  done: z.number(),
  repeated: z.number(),
  rejected: rejectedRowsSchema,
}) satisfies z.ZodType<ActsResult>;

export function batchRoutes(api: Api, services: Services): void {
  function batchRoute<Row extends Job>(
    rowSchema: z.ZodType<Row>,
    act: Act<NoInfer<Omit<Row, 'job' | 'note'>>, unknown>,
  ) {
    async function doRow(given: unknown, by: string) {
      const row = readRow(z.preprocess(withoutBlanks, rowSchema), given);
      if (row instanceof RowProblem) return row;
      const { job: number, note, ...order } = row;
      const requestId = requestIdOf(
        act.name,
        row.consumerNumber,
        plainJob(number),
      );
      const asking = { requestId, by, note: note || `Job ${number}` };
      return doOnce(services, act, order, asking).catch(asRowProblem);
    }

    const row = z.unknown().meta({
      description: `{consumerNumber, job}, with the fields of a single ${act.name} but its requestId`,
    });
    api.post(
      `/backoffice/${act.name}s`,
      {
        config: { access: 'backOffice', role: 'Admin' },
        schema: {
          summary: `Make a batch of ${act.name}s, in order`,
          body: z.object({ rows: z.array(row).max(MOST_ACTS_IN_BATCH) }),
          response: { 200: resultSchema },
        },
      },
      async ({ body, actor }) => {
        const result: ActsResult = { done: 0, repeated: 0, rejected: [] };
        for (const [index, given] of body.rows.entries()) {
          const outcome = await doRow(given, actor);
          if (outcome instanceof RowProblem)
            result.rejected.push({ index, message: outcome.message });
          else result[outcome.isRepeat ? 'repeated' : 'done']++;
        }
        return result;
      },
    );
  }

  batchRoute(moveFields(services).safeExtend(job), move);
  batchRoute(replacementFields.extend(job), replaceMeter);
}
