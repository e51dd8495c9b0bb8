import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { Histogram } from 'prom-client';
import type { Feature } from '../feature';
import { addGauges } from './gauges';

export const metricsFeature: Feature = {
  name: 'metrics',
  routes(api, services) {
    const { metrics } = services;
    addGauges(services);
    const durations = new Histogram({
      name: 'gas_http_request_seconds',
      help: 'Time to answer, by route',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
      registers: [metrics],
    });
    // The route's pattern, never its address, which can hold a payment's id.
    api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
      durations.observe(
        { method, route: routeOptions.url, status: reply.statusCode },
        reply.elapsedTime / SECOND_MS,
      );
      done();
    });

    api.get(
      '/metrics',
      {
        config: { access: 'metrics' },
        schema: { summary: "This instance's metrics, for Prometheus" },
      },
      async (_request, reply) =>
        reply.type(metrics.contentType).send(await metrics.metrics()),
    );
  },
};
