import { newestFirst } from '@smart-gas-meter/domain/creditEvidence';
import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import { dataOf, type MeterData, withData } from 'src/stores/syncData';
import { changeSyncData } from 'src/stores/syncDataStore';
import { saysTheSame, viewIn } from 'src/utils/meters';
import { heldMeter } from './linkedMeters';

type Change = (data: MeterData) => MeterData;

/** Changes what the phone holds for one meter. A linked meter's becomes the account's. */
export const changeMeterData = (meterId: string, change: Change) =>
  changeSyncData(syncData => {
    const data = change(dataOf(syncData, meterId));
    return withData(syncData, {
      ...data,
      ofAccount: data.ofAccount || heldMeter(meterId) !== undefined,
    });
  });

const isNews = (view: CreditView, held: CreditView | null) =>
  !held || (newestFirst(view, held) <= 0 && !saysTheSame(view, held));

/** Keeps the view that a reply brought, if it is news, together with the reply's other changes. */
export const keepCreditView = (
  meterId: string,
  view: CreditView | null,
  change: Change = data => data,
) =>
  changeMeterData(meterId, data => ({
    ...change(data),
    view: view && isNews(view, data.view) ? viewIn(view) : data.view,
  }));
