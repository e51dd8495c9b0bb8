import { Gauge } from 'prom-client';
import type { Feature } from '../feature';
import { SteadyClock } from './steadyClock';

/** A clock that was passed in, as the demo's is, moves on purpose and is not checked. */
export const clockFeature: Feature = {
  name: 'clock',
  routes(_api, { clock, metrics }) {
    if (!(clock instanceof SteadyClock)) return;
    metrics.registerMetric(
      new Gauge({
        name: 'gas_clock_in_doubt',
        help: "1 while this instance keeps its own time, because its machine's or the database's clock is wrong",
        registers: [],
        collect() {
          this.set(Number(clock.isInDoubt));
        },
      }),
    );
  },
  async sweep({ clock }) {
    if (clock instanceof SteadyClock) await clock.check();
  },
};
