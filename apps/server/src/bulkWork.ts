import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@smart-gas-meter/domain/time';

/** With no customer about: enough for the database to work on one step while we prepare another. */
const MOST_AT_ONCE = 4;
const CUSTOMER_STAYS_MS = SECOND_MS;
const LONGEST_REST_MS = 50;
const YIELD_EVERY_MS = 2;

/**
 * Imports, exports, statements and rounds share the process and the database
 * with customers. So they work in short steps, which take turns here. While
 * customers are calling, one step runs at a time, and then rests as long as it ran.
 */
export class BulkWork {
  readonly #waiting: (() => void)[] = [];
  #running = 0;
  #customerLeavesAt = 0;

  noteCustomer(): void {
    this.#customerLeavesAt = performance.now() + CUSTOMER_STAYS_MS;
  }

  /** Never call it within a transaction or another step, which would wait with its locks or turn held. */
  async step<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    await new Promise<void>(begin => {
      this.#waiting.push(begin);
      this.#admit();
    });
    const began = performance.now();
    try {
      return await work();
    } finally {
      const rest = Math.min(performance.now() - began, LONGEST_REST_MS);
      if (this.#hasCustomers) setTimeout(this.#endTurn, rest);
      else this.#endTurn();
    }
  }

  /** A step for each item, with results in any order. Only a few wait at a time, so other work gets turns in between. */
  async steps<Item, Result>(
    items: Item[],
    work: (item: Item) => PromiseLike<Result>,
  ): Promise<Result[]> {
    const left = items.values();
    const results: Result[] = [];
    const takeTurns = async () => {
      for (const item of left) results.push(await this.step(() => work(item)));
    };
    await Promise.all(Array.from({ length: MOST_AT_ONCE }, takeTurns));
    return results;
  }

  get #hasCustomers() {
    return performance.now() < this.#customerLeavesAt;
  }

  #admit() {
    const room = (this.#hasCustomers ? 1 : MOST_AT_ONCE) - this.#running;
    for (const begin of this.#waiting.splice(0, room)) {
      this.#running++;
      begin();
    }
  }

  readonly #endTurn = () => {
    this.#running--;
    this.#admit();
  };
}

/** Like `map`, but lets other calls be answered meanwhile. */
export async function mapYielding<Item, Result>(
  items: Item[],
  work: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let yieldAt = 0;
  for (const [index, item] of items.entries()) {
    if (performance.now() >= yieldAt) {
      await setImmediate();
      yieldAt = performance.now() + YIELD_EVERY_MS;
    }
    results.push(await work(item, index));
  }
  return results;
}
