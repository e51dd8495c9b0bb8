import DataLoader from 'dataloader';

const MOST_IN_QUERY = 100;

/**
 * Lets reads that arrive in one turn of the event loop share a query, since
 * the round trip is most of a small read's cost. Nothing is cached. `answer`
 * gives one result for each question, in order. Its arrays belong in subqueries,
 * as `(select $1::text[])`, or the planner sees their length and plans each call afresh.
 */
export const sharedQuery = <Question, Answer>(
  answer: (questions: readonly Question[]) => Promise<Answer[]>,
) =>
  new DataLoader(answer, {
    cache: false,
    maxBatchSize: MOST_IN_QUERY,
    batchScheduleFn: run => setImmediate(run),
  });
