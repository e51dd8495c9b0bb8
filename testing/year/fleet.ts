import {
  decodeCommand,
  decodeReport,
} from '@smart-gas-meter/domain/meterFrames';
import { managementCommand } from '@smart-gas-meter/server/meter-settings/delivery';
import { takeReports } from '@smart-gas-meter/server/reports/takeReports';

const REPORTS_AT_ONCE = 1_000;

/** Every simulated meter, with its own books. Each is `{serial, device, online}`. */
export function fleetOf(server) {
  const all = new Map();
  const now = () => server.clock.now();

  /** To keep a year short, a meter gives its log only when it has changed hands. */
  function logOf(meter, logAfter) {
    if (!meter.givesLog || logAfter === undefined) return [];
    const exchange = meter.device.hear(managementCommand({ logAfter }), now());
    const { logged, counter } = decodeReport(exchange.report);
    return [exchange, ...(logged ? logOf(meter, counter) : [])];
  }

  function answers(meter, message) {
    const { logAfter } = decodeCommand(message) ?? {};
    return logAfter === undefined
      ? [meter.device.hear(message, now())]
      : logOf(meter, logAfter);
  }

  const from =
    ({ serial }) =>
    ({ command, report }) => ({
      serial,
      message: Buffer.concat([command, report]),
    });

  function answerNetwork() {
    const { management, sent } = server.meterNetwork;
    return [...management.splice(0), ...sent.splice(0)].flatMap(
      ({ serial, message, command }) => {
        const meter = all.get(serial);
        return meter.online
          ? answers(meter, message ?? command).map(from(meter))
          : [];
      },
    );
  }

  return {
    all,
    logOf,
    add({ serial, device }, online) {
      const meter = {
        serial,
        device,
        online,
        opening: device.state.balance,
        used: 0,
      };
      all.set(serial, meter);
      return meter;
    },
    /** Gives what the gas and the fixed charges cost. */
    burn(meter, litres) {
      const before = meter.device.state.balance;
      meter.device.burn(litres, now());
      const cost = before - meter.device.state.balance;
      meter.used += cost;
      return cost;
    },
    /** Those given report if they are online; then all answer until the server has no more to send. */
    async talk(reporting = []) {
      let heard = [...reporting]
        .filter(({ online }) => online)
        .map(meter => from(meter)(meter.device.reportUnasked(now())));
      do {
        while (heard.length > 0)
          await takeReports(
            server.services,
            'network',
            heard.splice(0, REPORTS_AT_ONCE),
          );
        heard = answerNetwork();
      } while (heard.length > 0);
    },
  };
}
