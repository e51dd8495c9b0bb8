import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { joinLists, type RecordFormat } from 'src/utils/recordFormat';
import { dataOf, type SavedReport, type SyncData, withData } from './syncData';

interface AccessV1 {
  meterId: string;
  guestPaymentId: string | null;
}

interface SyncDataV1 {
  tokens: (AccessV1 & { creditToken: CreditToken })[];
  reports: (AccessV1 & Omit<SavedReport, 'serial'>)[];
}

function groupByMeter(old: SyncDataV1): SyncData {
  const all = [...old.tokens, ...old.reports];
  return [...new Set(all.map(({ meterId }) => meterId))].map(meterId => {
    const isOwn = (item: AccessV1) => item.meterId === meterId;
    const tokens = old.tokens.filter(isOwn).map(held => held.creditToken);
    return {
      meterId,
      ofAccount: all.filter(isOwn).some(item => item.guestPaymentId === null),
      view: null,
      tokens: joinLists([], tokens, ({ id }) => id),
      reports: old.reports
        .filter(isOwn)
        .map(({ token, exchange, report, at, confirmed }) => ({
          serial: tokens[0]?.serial ?? null,
          token,
          exchange,
          report,
          at,
          confirmed,
        })),
    };
  });
}

export const SYNC_DATA_FORMAT: RecordFormat<SyncData> = {
  migrations: [groupByMeter],
  join: (earlier, later) =>
    later.reduce((all, data) => {
      const { tokens, reports } = dataOf(all, data.meterId);
      return withData(all, {
        ...data,
        tokens: joinLists(tokens, data.tokens, ({ id }) => id),
        reports: joinLists(
          reports,
          data.reports,
          ({ exchange }) => exchange.report,
        ),
      });
    }, earlier),
};
