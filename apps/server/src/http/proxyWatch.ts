import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { Counter } from 'prom-client';
import type { Services } from '../services';
import type { Api } from './api';

const FORWARDING_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

/** Anyone can send these headers, so they are only pointed out, never believed. */
export function watchForProxies(
  api: Api,
  { log, metrics }: Pick<Services, 'log' | 'metrics'>,
): void {
  const requests = new Counter({
    name: 'gas_untrusted_proxy_requests_total',
    help: 'Forwarded requests that were counted against the proxy; see TRUSTED_PROXIES',
    registers: [metrics],
  });
  let quietUntil = 0;
  api.addHook('onRequest', (request, _reply, done) => {
    const isForwarded = FORWARDING_HEADERS.some(name => request.headers[name]);
    if (isForwarded && (request.ips?.length ?? 1) === 1) {
      requests.inc();
      if (performance.now() >= quietUntil) {
        quietUntil = performance.now() + HOUR_MS;
        log.warn(
          { proxy: request.ip },
          "Requests come through a proxy, and all its customers share one address's limits. Add it to TRUSTED_PROXIES, and have it send X-Forwarded-For.",
        );
      }
    }
    done();
  });
}
