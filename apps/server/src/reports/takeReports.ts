import {
  COMMAND_BYTES,
  decodeCommand,
  decodeReport,
  REPORT_BYTES,
} from '@smart-gas-meter/domain/meterFrames';
import { decodeReceipt } from '@smart-gas-meter/domain/meterSettings';
import type { ReportVerdict } from '@smart-gas-meter/domain/wire/tokens';
import { groupBy } from '../groupBy';
import { OPENING_RANK } from '../readings/reading';
import { looksLikeSerial } from '../readings/serials';
import type { Services } from '../services';
import type { Channel } from '../tokens/judgement';
import type { Arrival } from './admit';
import { countReports } from './counts';
import { checkSignatures } from './signers';
import { storeReports } from './storeReports';

export interface MeterMessage {
  serial: string;
  /** A command, a receipt if the report is of settings, and the report. */
  message: Buffer;
}

export function decodeMessage({
  serial,
  message,
}: MeterMessage): Arrival | null {
  const commandBytes = message.subarray(0, -REPORT_BYTES);
  const reportBytes = message.subarray(-REPORT_BYTES);
  const command = decodeCommand(commandBytes.subarray(0, COMMAND_BYTES));
  const report = decodeReport(reportBytes);
  if (!command || !report || !looksLikeSerial(serial)) return null;
  if (report.counter === OPENING_RANK) return null;
  const rest = commandBytes.subarray(COMMAND_BYTES);
  const receipt = decodeReceipt(rest);
  if (report.logged === 'Settings' ? !receipt : rest.length > 0) return null;
  return {
    serial,
    commandBytes,
    reportBytes,
    command,
    report,
    receipt,
    result: 'NotStored',
    neighbours: undefined,
  };
}

/**
 * The one way in for signed reports, from the network or a phone. What fails a
 * check changes nothing, and the rest are stored together or not at all.
 * Verdicts are in the order given.
 */
export async function takeReports(
  services: Services,
  channel: Channel,
  messages: MeterMessage[],
): Promise<ReportVerdict[]> {
  const arrivals = messages.map(decodeMessage);
  const wellFormed = arrivals.filter(arrival => arrival !== null);
  const signatures = await checkSignatures(services, wellFormed);
  const genuine: Arrival[] = [];
  wellFormed.forEach((arrival, index) => {
    const signature = signatures[index] ?? 'BadTag';
    if (signature === 'Genuine') genuine.push(arrival);
    else arrival.result = signature;
  });
  if (genuine.length > 0) {
    await services.db.transaction(tx =>
      storeReports(services, tx, channel, genuine),
    );
  }

  const results = arrivals.map(arrival => arrival?.result ?? 'Malformed');
  for (const [result, { length }] of groupBy(results, each => each))
    countReports(services, channel, result, length);
  if (results.includes('CounterClash'))
    services.log.warn('A meter signed two reports under one counter');
  return results.map(result =>
    result === 'Accepted' || result === 'Repeated' ? result : 'Rejected',
  );
}
